import { z } from 'zod';
import * as field from '../core/fields';
import { collection } from '../records/collection';
import { say } from '../text/say';

/** The coordinate system of a signature's `strokes`. */
export const SIGNATURE_BOX = { width: 900, height: 540 };
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`;
export const SIGNATURE_STROKE_WIDTH = 7;

/** About 5,000 points, or 40 seconds of drawing at 120 touch events a second. */
const MAX_STROKES_LENGTH = 40_000;
const STROKES_PATTERN = /^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})+)+$/;

/** A client's sign-off. It is immutable, and `createdAt` is when it was signed. */
export const signatures = collection({
  path: '/signatures',
  fixed: {
    jobId: field.id,
    name: field.requiredText(),
    /** SVG path data, limited to absolute move and line commands with integer coordinates. */
    strokes: z
      .string()
      .max(MAX_STROKES_LENGTH, { error: say('proof.signatureTooLong'), abort: true })
      .regex(STROKES_PATTERN, say('proof.signatureMissing')),
  },
  editable: {},
  /** `userId` is the staff member who collected the signature. */
  managed: { userId: field.id },
});
