/** The width that a screen's header, content and footer share. */
export const COLUMN = 'w-full max-w-page self-center px-3';
