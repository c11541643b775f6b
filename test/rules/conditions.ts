interface Condition {
  at: number;
  text: string;
}

/** Splits an expression at its `&&` and `||`, inside grouping parentheses too. */
function operandsOf({ at, text }: Condition): Condition[] {
  const operands: Condition[] = [];
  let [depth, from] = [0, 0];
  for (const { 0: token, index } of text.matchAll(/[()]|&&|\|\||$/g)) {
    if (token === '(') depth++;
    else if (token === ')') depth--;
    else if (depth === 0) {
      const operand = text.slice(from, index).trim();
      operands.push({ at: at + text.indexOf(operand, from), text: operand });
      from = index + token.length;
    }
  }
  return operands.flatMap((operand) =>
    operand.text.startsWith('(')
      ? operandsOf({ at: operand.at + 1, text: operand.text.slice(1, -1) })
      : operand,
  );
}

/** The rules with one condition made `true`, for every condition of every `allow` and function. */
export const weakenings = (rules: string) =>
  [...rules.matchAll(/(?<=: if |^\s*return )[^;]+/gm)]
    .flatMap(({ 0: text, index: at }) => operandsOf({ at, text }))
    // Some functions give a path or a document's data, which is no condition.
    .filter(({ text }) => !/^\/|\.data$/.test(text))
    .map(({ at, text }) => ({
      name: `line ${rules.slice(0, at).split('\n').length}, ${text.split('\n')[0]}`,
      rules: `${rules.slice(0, at)}true${rules.slice(at + text.length)}`,
    }));
