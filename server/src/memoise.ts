export function memoiseByKey<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, computeValue(key));
    return values.get(key) as Value;
  };
}
