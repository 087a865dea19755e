const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

/** How deeply UTF-8 JSON nests and about how many values it holds, found without building them. */
export function measureJson(bytes) {
  let [level, depth, values, inText] = [0, 0, 1, false];
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      inText = !inText;
    } else if (inText) {
      if (byte === BACKSLASH) index++;
    } else if (byte === COMMA) {
      values++;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      values++;
      depth = Math.max(depth, ++level);
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      level--;
    }
  }
  return { depth, values };
}
