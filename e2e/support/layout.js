/** Runs in the page. Lists the text that is cut or spills out of its box, and the controls that are too small. */
export const layoutProblems = () => {
  const TOUCH = 44;
  const SLACK = 1.5;
  const root =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const isShown = element =>
    element.checkVisibility({
      visibilityProperty: true,
      opacityProperty: true,
    }) && !element.closest('svg');
  const nameOf = element =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 50)}"`;
  const scrollsSideways = element =>
    getComputedStyle(element).overflowX === 'auto';

  const spills = text => {
    const { left, right } = text.getBoundingClientRect();
    for (
      let box = text.parentElement;
      box && !scrollsSideways(box);
      box = box.parentElement
    ) {
      const edge = box.getBoundingClientRect();
      const isCard =
        getComputedStyle(box).backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (isCard && (left < edge.left - SLACK || right > edge.right + SLACK))
        return true;
    }
    return false;
  };

  const isCut = text =>
    text.scrollWidth > text.clientWidth + SLACK &&
    getComputedStyle(text).textOverflow !== 'ellipsis';

  // Names and addresses can be longer than any line. An ordinary word must not be broken.
  const breaksAWord = text =>
    [...text.childNodes].some(node =>
      [
        ...(node.data ?? '').matchAll(
          /(?<![\w@/.-])(\p{L}{2,12}|\$[\d.,]{4,9}\d)(?![\w@/\p{L}])/gu,
        ),
      ].some(word => {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return (
          new Set([...range.getClientRects()].map(({ top }) => Math.round(top)))
            .size > 1
        );
      }),
    );

  const cutsItsHint = input => {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const pen = new OffscreenCanvas(1, 1).getContext('2d');
    pen.font = font;
    const room =
      input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return pen.measureText(input.placeholder).width > room + SLACK;
  };

  const isSmall = control => {
    const { width, height } = control.getBoundingClientRect();
    return Math.min(width, height) < TOUCH - SLACK;
  };

  const find = (selector, tests) =>
    [...root.querySelectorAll(selector)].filter(isShown).flatMap(element =>
      Object.entries(tests)
        .filter(([, test]) => test(element))
        .map(([problem]) => `${nameOf(element)} ${problem}`),
    );

  return [
    ...find('[dir=auto]:not(input, textarea, [aria-hidden=true])', {
      'spills out': spills,
      'is cut': isCut,
      'breaks a word': breaksAWord,
    }),
    ...find('input:placeholder-shown', { 'cuts its hint': cutsItsHint }),
    ...find(
      'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]',
      { 'is too small to tap': isSmall },
    ),
  ];
};
