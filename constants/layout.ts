import { Platform } from 'react-native';

/** A 4-point grid. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 20, full: 999 } as const;

export const ICON_SIZE = { sm: 12, md: 16, lg: 20, xl: 32, xxl: 44 } as const;

export const TOUCH_TARGET_SIZE = Platform.OS === 'android' ? 48 : 44;

/** From this width, screens have two columns. */
export const WIDE_LAYOUT_MIN_WIDTH = 720;
export const WIDE_CONTENT_MAX_WIDTH = 1120;
/** Forms, sheets and single-column screens. */
export const NARROW_CONTENT_MAX_WIDTH = 560;
