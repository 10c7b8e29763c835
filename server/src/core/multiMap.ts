export class MultiMap<Key, Value> {
  private readonly valuesByKey = new Map<Key, Set<Value>>();

  add(key: Key, value: Value): void {
    this.valuesByKey.set(
      key,
      (this.valuesByKey.get(key) ?? new Set<Value>()).add(value),
    );
  }

  delete(key: Key, value: Value): void {
    const values = this.valuesByKey.get(key);
    if (values?.delete(value) && values.size === 0) {
      this.valuesByKey.delete(key);
    }
  }

  get(key: Key): Value[] {
    return [...(this.valuesByKey.get(key) ?? [])];
  }
}
