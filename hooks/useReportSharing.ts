import { useState } from 'react';

import { useToast } from '@/contexts/ToastContext';

interface ReportSharing<Subject> {
  /** What the PDF that is being made is about, or null. */
  pendingSubject: Subject | null;
  shareReport(subject: Subject): void;
}

/** A rejection of `share` is shown in a toast. */
export function useReportSharing<Subject>(share: (subject: Subject) => Promise<void>): ReportSharing<Subject> {
  const showToast = useToast();
  const [pendingSubject, setPendingSubject] = useState<Subject | null>(null);

  function shareReport(subject: Subject): void {
    setPendingSubject(subject);
    share(subject)
      .catch(() => showToast({ message: 'The PDF could not be shared. Try again.', isError: true }))
      .finally(() => setPendingSubject(null));
  }

  return { pendingSubject, shareReport };
}
