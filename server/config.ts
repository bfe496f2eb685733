import * as z from 'zod';

const DATABASE_URL_MESSAGE = 'must be set to postgres://user:password@host:5432/database';
const PORT_MESSAGE = 'must be an integer in 0..65535';
const TRUSTED_PROXIES_MESSAGE = 'must be a comma-separated list of IP addresses or CIDR ranges';

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  TRUSTED_PROXIES_MESSAGE,
);

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65535, PORT_MESSAGE)
    .default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
});

/** Treats an empty variable as unset. The error names each invalid variable but not its value. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): z.infer<typeof environmentSchema> {
  const setVariables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('; '),
  );
}
