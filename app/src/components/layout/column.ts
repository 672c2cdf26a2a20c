/** The width that a screen's header, content and footer share. */
export const COLUMN = 'w-full max-w-page self-center px-3';
export const WIDE_COLUMN = 'w-full max-w-[1160px] self-center px-3';
