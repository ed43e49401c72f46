/** Runs in the page: names all text that spills, splits or collides, and every small target. */
export function layoutFaults(minTarget) {
  const SLACK = 2;
  /** A longer word, such as a link, is allowed to wrap. */
  const WORD = /(?<!\S)[\p{L}\d']{2,14}(?![^\s.,])/gu;
  /** One icon may be drawn on another. */
  const ICONS = /^\p{Co}+$/u;

  const front =
    document.querySelector('[aria-modal]') ?? document.querySelector('#root');
  const scrolls = (element) => getComputedStyle(element).overflowY === 'auto';
  const isDrawn = (element) => {
    const { backgroundColor, overflowY } = getComputedStyle(element);
    return backgroundColor !== 'rgba(0, 0, 0, 0)' || overflowY === 'hidden';
  };
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;

  function boxesOf(node, { index, 0: { length } }) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** The elements around a text, out to the one that scrolls it. */
  function holdersOf({ parentElement: parent }) {
    return parent === front || scrolls(parent)
      ? [parent]
      : [parent, ...holdersOf(parent)];
  }

  function spills(box, holder) {
    if (getComputedStyle(holder).display === 'contents') return false;
    const room = holder.getBoundingClientRect();
    const across = Math.max(room.left - box.left, box.right - room.right);
    const down = Math.max(room.top - box.top, box.bottom - room.bottom);
    return (
      across > SLACK || (down > SLACK && isDrawn(holder) && !scrolls(holder))
    );
  }

  const faults = [];
  const texts = [];
  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const words = node.textContent;
    const boxes = [...words.matchAll(/\S+/g)].flatMap((word) =>
      boxesOf(node, word),
    );
    const holders = holdersOf(node);

    if (boxes.some((box) => holders.some((holder) => spills(box, holder))))
      faults.push(`"${words}" spills`);
    for (const word of words.matchAll(WORD))
      if (boxesOf(node, word).length > 1)
        faults.push(`"${word[0]}" is split over two lines`);
    for (const other of texts)
      if (
        other.layer === holders.at(-1) &&
        !ICONS.test(words + other.words) &&
        boxes.some((a) => other.boxes.some((b) => overlap(a, b)))
      )
        faults.push(`"${words}" overlaps "${other.words}"`);
    texts.push({ words, boxes, layer: holders.at(-1) });
  }

  for (const control of front.querySelectorAll(
    'input, [role=button], [role=switch], [role=radio]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (
      control.checkVisibility() &&
      Math.round(Math.min(width, height)) < minTarget
    )
      faults.push(
        `"${control.ariaLabel ?? control.textContent}" is too small to tap`,
      );
  }
  return faults;
}
