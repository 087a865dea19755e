// Counts renders, through a JSX runtime that wraps each function component. React Native's own are included.
import { perObject } from '@school-pickup/core/memo';
import { memo } from 'react';

const MEMO = memo(function Nothing() {}).$$typeof;

let renders = 0;

const counted = perObject((type) =>
  type.$$typeof === MEMO
    ? memo(countedIfComponent(type.type), type.compare)
    : new Proxy(type, {
        apply(render, self, args) {
          renders += 1;
          return render.apply(self, args);
        },
      }),
);

const countedIfComponent = (type) =>
  typeof type === 'function' || type?.$$typeof === MEMO ? counted(type) : type;

// A navigator knows its screens' elements by their type, and never renders them.
const isRoute = (props) => Boolean(props.name && (props.component || props.getComponent));

/** What `jest.mock` should put in place of one of React's JSX runtimes. */
export function countingRuntime(name) {
  const runtime = { ...jest.requireActual(name) };
  for (const [key, create] of Object.entries(runtime)) {
    if (key.startsWith('jsx'))
      runtime[key] = (type, props, ...rest) =>
        create(isRoute(props) ? type : countedIfComponent(type), props, ...rest);
  }
  return runtime;
}

export function countRenders(action) {
  renders = 0;
  action();
  return renders;
}
