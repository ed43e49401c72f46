import vm from 'node:vm';

const SHARED = Symbol('shared');

/** Marks a native object, which runtimes share where they copy all else. */
export const shared = (object) => Object.assign(object, { [SHARED]: true });

/**
 * A JavaScript context that has nothing but a clock, like the camera's worklet
 * runtime. `copy` carries a value over as react-native-worklets does: a worklet
 * is rebuilt from its code and its captured values, and any other function
 * becomes one that cannot be called.
 */
export function createBareRuntime(now) {
  const context = vm.createContext({ performance: { now } });
  // A context's globals are slow to reach, and the pipeline reaches Math often.
  vm.runInContext('const { Math } = { Math: globalThis.Math }', context);
  const evaluate = (code) => vm.runInContext(`(${code}\n)`, context);

  function copy(value) {
    if (value !== Object(value) || value[SHARED]) return value;
    if (value.__workletHash) {
      const self = { __closure: copy(value.__closure) };
      return (self._recur = evaluate(value.__initData.code).bind(self));
    }
    if (typeof value === 'function') {
      const remote = () => {
        throw new Error(`"${value.name}" is not a worklet.`);
      };
      return Object.assign(remote, { onAppThread: value });
    }

    const type = value.constructor.name;
    if (ArrayBuffer.isView(value)) return evaluate(type).from(value);
    if (type !== 'Object' && type !== 'Array')
      throw new Error(`Cannot copy a ${type}.`);
    const entries = Object.entries(value).map(([key, item]) => [
      key,
      copy(item),
    ]);
    return Object.assign(
      evaluate(`new ${type}()`),
      Object.fromEntries(entries),
    );
  }

  return { copy };
}

export const scheduleOnRN = shared((remote, ...args) =>
  remote.onAppThread(...args),
);
