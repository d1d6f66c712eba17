export type TMembers = Record<string, unknown>;

/** Creates the stand-in for a native object. `name` labels its calls. */
export type TCreateStub = (name: string, members?: TMembers) => TMembers;

// Libraries read these to tell what kind of value they hold.
const PROBED_MEMBER_NAMES = ['then', '__esModule', '$$typeof'];

function getDefaultResult(methodName: string): unknown {
  if (methodName.endsWith('Async')) return Promise.resolve([]);
  if (/^add.*Listener$/.test(methodName)) return { remove() {} };
  return methodName === 'getConstants' ? {} : undefined;
}

/** Returns an object that creates each of its members on first access. */
export function createLazyObject(createMember: (name: string) => unknown): TMembers {
  return new Proxy({} as TMembers, {
    get(members, name) {
      if (typeof name !== 'string' || PROBED_MEMBER_NAMES.includes(name)) return undefined;
      return (members[name] ??= createMember(name));
    }
  });
}

/**
 * A stub reports each call to `onCall`. A member that it was not given is a class if its name is
 * capitalized, and otherwise a method with no effect.
 */
export function createStubFactory(onCall: (callName: string) => void): TCreateStub {
  const createStub: TCreateStub = (name, members = {}) =>
    createLazyObject((memberName) => {
      const member = members[memberName];
      if (memberName in members && typeof member !== 'function') return member;

      return function callMember(...parameters: unknown[]): unknown {
        onCall(`${name}.${memberName}`);
        if (typeof member === 'function') return member(...parameters);
        return /^[A-Z]/.test(memberName) ? createStub(memberName) : getDefaultResult(memberName);
      };
    });
  return createStub;
}
