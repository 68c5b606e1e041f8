/** Keeps every answer of `compute`, so it suits only a function with few, plain arguments. */
export function remembered<Compute extends (...args: never[]) => unknown>(compute: Compute): Compute {
  const answers = new Map<string, unknown>();
  return ((...args) => {
    const key = JSON.stringify(args);
    if (!answers.has(key)) answers.set(key, compute(...args));
    return answers.get(key);
  }) as Compute;
}

/** Computes again only when an argument is another than last time. */
export function lastAnswerOf<Args extends unknown[], Answer>(
  compute: (...args: Args) => Answer,
): (...args: Args) => Answer {
  let last: { args: Args; answer: Answer } | undefined;
  return (...args) => {
    if (!last?.args.every((arg, index) => arg === args[index])) last = { args, answer: compute(...args) };
    return last.answer;
  };
}

/** The earlier object where it has the same values, so that what shows it need not render again. */
export function reused<Values extends object>(earlier: Values | undefined, values: Values): Values {
  for (const key in values) if (values[key] !== earlier?.[key]) return values;
  return earlier ?? values;
}
