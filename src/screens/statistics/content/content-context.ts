import type { FormEnvironment } from '../../form/field-schemas';

/** What the functions of this directory need to turn figures into text. The screen and the PDF both show that text. */
export type ContentContext = Pick<FormEnvironment, 't' | 'formatter' | 'settings'>;
