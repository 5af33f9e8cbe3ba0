/** The month of `at` as `YYYY-MM`. It is in UTC, so that a change of time zone moves nothing to another key. */
export function getMonthPartition(at: number): string {
  return new Date(at).toISOString().slice(0, 'YYYY-MM'.length);
}

/** The months from `startAt` until before `endAt`, oldest first. Always includes the month of `startAt`. */
export function getMonthPartitions({ startAt, endAt }: { startAt: number; endAt: number }): string[] {
  const partitions: string[] = [];
  const month = new Date(getMonthPartition(startAt));
  do {
    partitions.push(getMonthPartition(month.getTime()));
    month.setUTCMonth(month.getUTCMonth() + 1);
  } while (month.getTime() < endAt);
  return partitions;
}
