/** On a phone, tapping a button does not take focus from a text field. */
function keepFieldFocus(app: HTMLElement): void {
  app.addEventListener('mousedown', (event) => {
    const isTyping = document.activeElement?.matches('input, textarea');
    if (isTyping && !(event.target as Element).matches('input, textarea')) event.preventDefault();
  });
}

/** On a phone, lifting the finger after a long press does not tap the menu that has just opened. */
function dropRetargetedClicks(app: HTMLElement): void {
  app.addEventListener('touchend', (event) => {
    const { clientX = 0, clientY = 0 } = event.changedTouches[0] ?? {};
    const dialog = document.elementFromPoint(clientX, clientY)?.closest('[role="dialog"]');
    if (event.cancelable && dialog && !dialog.contains(event.target as Node)) {
      event.preventDefault();
    }
  });
}

/** Scroll anchoring stands in for `maintainVisibleContentPosition`, but is off at offset 0. */
function keepScrollAnchored(app: HTMLElement): void {
  const handleScroll = ({ target }: Event) => {
    if (target instanceof HTMLElement && target.dataset.testid === 'timeline') {
      target.scrollTop ||= 1;
    }
  };
  app.addEventListener('scroll', handleScroll, { capture: true });
}

export function emulatePhoneInput(app: HTMLElement): void {
  keepFieldFocus(app);
  dropRetargetedClicks(app);
  keepScrollAnchored(app);
}
