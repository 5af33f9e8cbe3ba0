import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useLayout } from '@/contexts/LayoutContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: string;
  tone?: ToneName;
  /** Shown at the end of the row, as a setting's current value. */
  value?: string;
  /** A control or mark after the row. It replaces the chevron and is focused separately. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** False for a row that acts at once instead of opening something. */
  hasChevron?: boolean;
}

/** Under large text the title needs the whole width, so the icon is left out and the value moves below it. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'tint',
  value,
  accessory,
  onPress,
  isSelected,
  isDisabled,
  hasChevron = true,
}: ListRowProps): ReactNode {
  const { hasLargeText } = useLayout();
  const isOption = isSelected !== undefined;
  const label = [title, value, subtitle].filter(Boolean).join(', ');
  const content = (
    <>
      {icon && !hasLargeText && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="label" color={tone === 'danger' ? 'danger' : 'textStrong'}>
          {title}
        </AppText>
        {value !== undefined && hasLargeText && <AppText color="textSecondary">{value}</AppText>}
        {subtitle !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && !hasLargeText && (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {isSelected && <Icon name="check" color="tint" />}
      {onPress && hasChevron && !accessory && !isOption && <Icon name="chevron-right" size="sm" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isOption ? 'radio' : 'button'}
          aria-label={label}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.content}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
  },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '40%', textAlign: 'right' },
});
