import { hash, verify } from "@node-rs/argon2";

// The library's defaults are Argon2id at OWASP's recommended cost: 19 MiB, 2 passes, 1 lane.
export const hashPassword = (password: string): Promise<string> => hash(password);

/** Takes as long without a hash as with one, so that timing does not reveal who has an account. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string) {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}

const MIN_GUESSES = 1e6;

async function loadEstimator() {
  const { ZxcvbnFactory } = await import("@zxcvbn-ts/core");
  const { dictionary, adjacencyGraphs } = await import("@zxcvbn-ts/language-common");
  const limits = { maxLength: 48, l33tMaxSubstitutions: 8 };
  return new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, ...limits });
}

let estimator: ReturnType<typeof loadEstimator> | undefined;

/** A well-known password, a repeat of one, a run of keys, or one of the user's own `words`. */
export async function isGuessable(password: string, words: string[]) {
  estimator ??= loadEstimator();
  return (await estimator).check(password, words).guesses < MIN_GUESSES;
}
