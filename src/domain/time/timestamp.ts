import * as z from 'zod';

/** Every instant in the domain and in storage is an epoch-millisecond integer. */
export const timestampSchema = z.number().int().nonnegative();
