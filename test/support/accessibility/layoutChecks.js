// Each function runs in the page through `evaluate`, so it can use nothing
// from this module's scope. `root` is the element to inspect.

/** Describes each control that is narrower or shorter than `minSize` pixels. */
export const findSmallTargets = (root, minSize) => {
  const roles = 'button link tab radio checkbox switch slider menuitem option';
  const selector = roles
    .split(' ')
    .map(role => `[role="${role}"]`)
    .concat('button', 'a[href]', 'input', 'textarea')
    .join();

  return [...root.querySelectorAll(selector)]
    .filter(control => control.checkVisibility())
    .filter(control => !control.closest('[aria-hidden="true"]'))
    .filter(
      control => Math.min(control.offsetWidth, control.offsetHeight) < minSize,
    )
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `Small target: "${
          ariaLabel ?? textContent
        }" is ${offsetWidth}x${offsetHeight}`,
    );
};

/** Describes each text that is truncated, overflows an ancestor or wraps inside a word. */
export const findClippedTexts = root => {
  const TOLERANCE_PX = 2;
  // Longer words, such as email addresses, may wrap anywhere.
  const MAX_UNBROKEN_WORD_LENGTH = 14;

  const isTruncated = element => {
    const { overflowX, overflowY } = getComputedStyle(element);
    const isClipping = overflow => ['hidden', 'clip'].includes(overflow);
    return (
      (isClipping(overflowX) && element.scrollWidth > element.clientWidth) ||
      (isClipping(overflowY) &&
        element.scrollHeight > element.clientHeight + TOLERANCE_PX)
    );
  };

  const overflowsAncestor = (element, overflowProperty, startEdge, endEdge) => {
    const box = element.getBoundingClientRect();
    for (
      let parent = element.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      if (/auto|scroll/.test(getComputedStyle(parent)[overflowProperty])) {
        return false;
      }
      const [parentBox] = parent.getClientRects();
      if (
        parentBox &&
        (box[startEdge] < parentBox[startEdge] - TOLERANCE_PX ||
          box[endEdge] > parentBox[endEdge] + TOLERANCE_PX)
      ) {
        return true;
      }
    }
    return false;
  };

  const listTextNodes = element =>
    [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE);

  const hasBrokenWord = textNode =>
    [...textNode.data.matchAll(/\S+/g)]
      .filter(([word]) => word.length <= MAX_UNBROKEN_WORD_LENGTH)
      .filter(([word]) => !/.[-–/]/.test(word))
      .some(match => {
        const range = new Range();
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);
        return range.getClientRects().length > 1;
      });

  const getProblem = element => {
    if (isTruncated(element)) {
      return 'Truncated text';
    }
    if (
      overflowsAncestor(element, 'overflowX', 'left', 'right') ||
      overflowsAncestor(element, 'overflowY', 'top', 'bottom')
    ) {
      return 'Overflowing text';
    }
    return listTextNodes(element).some(hasBrokenWord) ? 'Broken word' : null;
  };

  // Free text may scroll inside its field; a number must be whole.
  const isNumberField = element =>
    ['decimal', 'numeric'].includes(element.inputMode);

  return [...root.querySelectorAll(':not(textarea, style)')]
    .filter(
      element => listTextNodes(element).length > 0 || isNumberField(element),
    )
    .filter(element => element.checkVisibility({ opacityProperty: true }))
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .flatMap(element => {
      const problem = getProblem(element);
      return problem
        ? [`${problem}: "${element.value ?? element.textContent}"`]
        : [];
    });
};

/** Describes each placeholder that does not fit its field, even a filled one. */
export const findClippedPlaceholders = root => {
  const TOLERANCE_PX = 2;

  // A placeholder has no scroll size, so a copy of the field takes it as its value.
  const isPlaceholderClipped = field => {
    const copy = field.cloneNode();
    copy.value = field.placeholder;
    Object.assign(copy.style, {
      position: 'fixed',
      width: `${field.offsetWidth}px`,
      height: `${field.offsetHeight}px`,
    });
    field.after(copy);
    const isClipped =
      copy.scrollWidth > copy.clientWidth ||
      copy.scrollHeight > copy.clientHeight + TOLERANCE_PX;
    copy.remove();
    return isClipped;
  };

  return [...root.querySelectorAll('[placeholder]')]
    .filter(field => field.checkVisibility())
    .filter(field => !field.closest('[aria-hidden="true"]'))
    .filter(isPlaceholderClipped)
    .map(field => `Clipped placeholder: "${field.placeholder}"`);
};

/** Resolves once no element has moved or resized for `frameCount` frames in a row. */
export const waitForStableLayout = async (root, frameCount) => {
  const serializeLayout = () =>
    [...root.querySelectorAll('[role]')]
      .map(element => element.getBoundingClientRect())
      .map(({ x, y, width, height }) => [x, y, width, height])
      .join();

  await document.fonts.ready;
  let previousLayout = null;
  let stableFrameCount = 0;
  while (stableFrameCount < frameCount) {
    await new Promise(requestAnimationFrame);
    const layout = serializeLayout();
    stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
    previousLayout = layout;
  }
};
