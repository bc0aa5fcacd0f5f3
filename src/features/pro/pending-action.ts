/** What the user tapped before the paywall opened. Route params cannot hold a function. */
let pendingAction: (() => void) | undefined;

export function setPendingAction(action: (() => void) | undefined): void {
  pendingAction = action;
}

export function takePendingAction(): (() => void) | undefined {
  const action = pendingAction;
  pendingAction = undefined;
  return action;
}
