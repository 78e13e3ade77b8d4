import { mapValues, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { counter, id, instant } from '../core/fields';

const common = {
  id,
  businessId: id,
  /** The business's version at which the server last wrote this record; 0 until it has. */
  version: counter,
  createdAt: instant,
  updatedAt: instant,
};

type Shape = Record<string, z.ZodType>;
type Values<S extends Shape> = { [K in keyof S]: z.output<S[K]> };

interface Definition<Editable extends Shape, Fixed extends Shape, Managed extends Shape> {
  path: string;
  /** Typed by people. The last write wins, field by field. */
  editable: Editable;
  /** Given once, when the record is made. */
  fixed: Fixed;
  /** Changed only by operations: status, numbers, totals and claims. */
  managed: Managed;
}

export function collection<E extends Shape, F extends Shape, M extends Shape>(
  definition: Definition<E, F, M>,
) {
  const shape: Shape = {
    ...common,
    ...definition.fixed,
    ...definition.editable,
    ...definition.managed,
  };
  const withDefault = pickBy(shape, field => field instanceof z.ZodDefault);
  return {
    ...definition,
    shape,
    schema: z.object(shape) as unknown as z.ZodType<Values<typeof common & E & F & M>>,
    defaults: mapValues(withDefault, field => field?.parse(undefined)),
  };
}
