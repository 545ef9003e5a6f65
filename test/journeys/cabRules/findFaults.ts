/**
 * Runs inside the page, so it refers to nothing outside itself. It enlarges the text as a phone's
 * font setting does, lists every breach of the cab rules on the screen or open dialog, and leaves
 * the text at that size.
 */
export function findFaults(textScale: number): string[] {
  const MINIMUM = { target: 56, text: 16, tabText: 14, contrast: 7, scrollingArea: 100 };
  const SLACK = 2;
  const CONTROLS =
    'button, input:not([type=file]), textarea, select, [role=button], [role=tab], [role=radio], [role=link]';

  const faults = new Set<string>();
  const style = (element: Element) => getComputedStyle(element);
  const box = (element: Element) => element.getBoundingClientRect();
  const nameOf = (element: Element) =>
    (element.ariaLabel ?? element.textContent ?? '').slice(0, 50);
  const report = (element: Element, fault: string) => faults.add(`"${nameOf(element)}" ${fault}`);
  const lineage = (element: Element | null): Element[] =>
    element ? [element, ...lineage(element.parentElement)] : [];
  const ownTexts = (element: Element) =>
    [...element.childNodes].filter(
      (node): node is Text => node instanceof Text && node.data.trim() !== '',
    );
  const scrolls = (element: Element) => /auto|scroll/.test(style(element).overflowY);

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = [...root.querySelectorAll<HTMLElement>('*')].filter(
    (element) => element.checkVisibility() && !element.parentElement!.closest('[aria-hidden=true]'),
  );
  const inputs = shown.filter((element) => element.matches('input, textarea, select'));
  const glyphs = shown.filter(
    (element) => !inputs.includes(element) && ownTexts(element).length > 0,
  );
  const texts = glyphs.filter((element) => !style(element).fontFamily.includes('FontAwesome'));
  const controls = shown.filter((element) => element.matches(CONTROLS));

  function scaleText() {
    for (const element of document.querySelectorAll<HTMLElement>('[data-scaled]')) {
      Object.assign(element.style, { fontSize: '', lineHeight: '' });
    }
    const sizes = [...texts, ...inputs].map((element) => {
      const { fontSize, lineHeight } = style(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of textScale === 1 ? [] : sizes) {
      element.dataset.scaled = '';
      element.style.fontSize = `calc(${fontSize} * ${textScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${textScale})`;
    }
  }

  function linesOf(node: Text, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }
  const wordsOf = (element: Element) =>
    ownTexts(element).flatMap((node) =>
      [...node.data.matchAll(/[^\s/-]+/g)].map(({ 0: word, index }) => ({
        word,
        lines: linesOf(node, index, index + word.length),
      })),
    );

  function luminance(color: string) {
    const [red, green, blue] = color.match(/[\d.]+/g)!.map((channel) => {
      const share = Number(channel) / 255;
      return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  }

  function checkLegibility(element: Element) {
    const pseudoElement = element.matches(':placeholder-shown') ? '::placeholder' : null;
    const { fontSize, color } = getComputedStyle(element, pseudoElement);
    const least = element.closest('[role=tab]') ? MINIMUM.tabText : MINIMUM.text;
    if (parseFloat(fontSize) < least) report(element, `is set in ${fontSize}`);

    // Every stop of a gradient counts as a ground.
    const grounds = lineage(element)
      .map((layer) => `${style(layer).backgroundImage} ${style(layer).backgroundColor}`)
      .map((paint) => paint.match(/rgb\(.+?\)/g))
      .find(Boolean) ?? ['rgb(255, 255, 255)'];
    for (const ground of grounds) {
      const ratio = luminance(color) / luminance(ground);
      const contrast = Math.max(ratio, 1 / ratio);
      if (contrast < MINIMUM.contrast) report(element, `has a contrast of ${contrast.toFixed(1)}`);
    }
  }

  function checkClipping(element: Element) {
    const layers = lineage(element).filter(
      (layer) => box(layer).height > 0 && style(layer).display !== 'inline',
    );
    const scroller = layers.findIndex(scrolls);
    for (const { word, lines } of wordsOf(element)) {
      // An e-mail address or a hash may be wider than any phone.
      if (lines.length > 1 && word.length < 20 && !word.includes('@'))
        report(element, `breaks the word "${word}"`);
      const spills = layers.map(box).some((frame, depth) =>
        lines.some(({ left, right, top, bottom }) => {
          const sideways = Math.max(frame.left - left, right - frame.right);
          const upright = Math.max(frame.top - top, bottom - frame.bottom);
          return sideways > SLACK || ((scroller < 0 || depth < scroller) && upright > SLACK);
        }),
      );
      if (spills) report(element, 'is cut or spills out of its box');
    }
  }

  /** A tap anywhere in a field's frame lands in its input. */
  const targetOf = (control: HTMLElement) =>
    (inputs.includes(control) && control.parentElement!.closest('[tabindex]')) || control;

  function checkTarget(control: HTMLElement) {
    const { width, height, left, right, bottom } = box(targetOf(control));
    if (Math.min(width, height) < MINIMUM.target - 0.5)
      report(control, `is a target of ${Math.round(width)} × ${Math.round(height)}`);
    if (!/[\p{L}\d]/u.test(nameOf(control))) report(control, 'is a control with no label');
    const scroller = lineage(control.parentElement).find(scrolls);
    if (left < -SLACK || right > innerWidth + SLACK || (!scroller && bottom > innerHeight + SLACK))
      report(control, 'is off the screen');
    if (scroller && scroller.clientHeight < Math.min(MINIMUM.scrollingArea, scroller.scrollHeight))
      report(control, `scrolls in a gap of ${scroller.clientHeight}`);
  }

  function checkOverlaps() {
    const pieces = [
      ...glyphs.flatMap((element) =>
        wordsOf(element).flatMap(({ lines }) => lines.map((rect) => ({ element, rect }))),
      ),
      ...controls.map((element) => ({ element, rect: box(element) })),
    ].map((piece) => ({ ...piece, scroller: lineage(piece.element.parentElement).find(scrolls) }));

    pieces.forEach((one, index) => {
      for (const other of pieces.slice(index + 1)) {
        if (one.element.contains(other.element) || other.element.contains(one.element)) continue;
        // What has scrolled out of sight covers nothing outside its own area.
        const windows = one.scroller === other.scroller ? [] : [one.scroller, other.scroller];
        const rects = [one.rect, other.rect, ...windows.flatMap((area) => (area ? box(area) : []))];
        const shared = (from: 'left' | 'top', to: 'right' | 'bottom') =>
          Math.min(...rects.map((rect) => rect[to])) - Math.max(...rects.map((rect) => rect[from]));
        if (shared('left', 'right') > SLACK && shared('top', 'bottom') > SLACK)
          report(one.element, `overlaps "${nameOf(other.element)}"`);
      }
    });
  }

  scaleText();
  if (texts.length === 0 || controls.length === 0) faults.add('There is nothing to measure');
  [...texts, ...inputs].forEach(checkLegibility);
  texts.forEach(checkClipping);
  controls.forEach(checkTarget);
  checkOverlaps();
  return [...faults];
}
