import { MIN_TOUCH_TARGET } from "../../../src/ui/theme";
import { blendColor, getContrastRatio, MIN_TEXT_CONTRAST } from "./contrast";

const TOLERANCE_PX = 1.5;
const CONTROL_SELECTOR =
  'input, textarea, [tabindex="0"], [role="button"], [role="tab"], [role="radio"], [role="switch"], [role="checkbox"]';
/** A hash, a URL or a file name has to break somewhere, so it does not match. */
const WORD_PATTERN = /(?<![\w./])[A-Za-z]{2,14}(?![\w/]|\.\w)/g;

type Check = (element: HTMLElement) => string | false;

/** Starts with `element` itself. */
function getAncestors(element: HTMLElement): HTMLElement[] {
  return element.parentElement ? [element, ...getAncestors(element.parentElement)] : [element];
}

function findScrollView(element: HTMLElement, axis: "overflowX" | "overflowY"): HTMLElement | undefined {
  return getAncestors(element).find((ancestor) =>
    ["auto", "scroll"].includes(getComputedStyle(ancestor)[axis]),
  );
}

/** An element with an absolute position or a negative margin may extend beyond its parents unless they clip it. */
function getContainers(element: HTMLElement): HTMLElement[] {
  const ancestors = getAncestors(element);
  const positionedIndex = ancestors.findIndex((ancestor) => {
    const { position, marginLeft } = getComputedStyle(ancestor);
    return position === "absolute" || parseFloat(marginLeft) < 0;
  });
  return ancestors.filter(
    (ancestor, index) =>
      positionedIndex < 0 || index <= positionedIndex || getComputedStyle(ancestor).overflow !== "visible",
  );
}

function isPresented(element: HTMLElement): boolean {
  return (
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden="true"], [inert]')
  );
}

function hasOwnText(element: HTMLElement): boolean {
  return [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== "");
}

function getName(element: HTMLElement): string {
  return (element.ariaLabel || element.textContent).trim();
}

const checkRole: Check = (control) => !control.role && !control.matches("input, textarea") && "has no role";

const checkLabel: Check = (control) => getName(control) === "" && "has no label";

const checkTargetSize: Check = ({ offsetWidth, offsetHeight, role }) =>
  role !== "link" &&
  Math.min(offsetWidth, offsetHeight) < MIN_TOUCH_TARGET &&
  `is ${offsetWidth}×${offsetHeight}`;

const checkHorizontalBounds: Check = (element) => {
  if (findScrollView(element, "overflowX")) return false;
  const { left, right } = element.getBoundingClientRect();
  return (
    getContainers(element).some((container) => {
      const bounds = container.getBoundingClientRect();
      return bounds.width > 0 && (left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX);
    }) && "overflows its container's width"
  );
};

const checkVerticalBounds: Check = (element) => {
  const scrollView = findScrollView(element, "overflowY");
  const containers = getContainers(element).filter((container) => !container.contains(scrollView ?? null));
  const { top, bottom } = element.getBoundingClientRect();
  return (
    containers.some((container) => {
      const bounds = container.getBoundingClientRect();
      return bounds.height > 0 && (top < bounds.top - TOLERANCE_PX || bottom > bounds.bottom + TOLERANCE_PX);
    }) && "overflows its container's height"
  );
};

const checkTabBarClearance: Check = (element) => {
  const tabBar = [...document.querySelectorAll<HTMLElement>('[data-testid="tab-bar"]')].find(isPresented);
  if (!tabBar || tabBar.contains(element)) return false;
  const scrollView = findScrollView(element, "overflowY");
  const scrollRange = scrollView
    ? scrollView.scrollHeight - scrollView.clientHeight - scrollView.scrollTop
    : 0;
  const bottomAtScrollEnd = element.getBoundingClientRect().bottom - scrollRange;
  return bottomAtScrollEnd > tabBar.getBoundingClientRect().top && "stays under the tab bar";
};

const checkWordBreaks: Check = (element) => {
  if (getComputedStyle(element).textOverflow === "ellipsis") return false;
  const range = new Range();
  for (const node of element.childNodes) {
    if (!(node instanceof Text)) continue;
    for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) return `breaks inside "${word}"`;
    }
  }
  return false;
};

/** An ellipsis is acceptable only after enough text to recognise: about four characters. */
const checkTruncation: Check = (element) =>
  element.scrollWidth > element.clientWidth + TOLERANCE_PX &&
  element.clientWidth < 2.5 * parseFloat(getComputedStyle(element).fontSize) &&
  `is truncated to ${element.clientWidth} px`;

const checkContrast: Check = (element) => {
  if (element.closest('[aria-disabled="true"]')) return false;
  const background = getAncestors(element)
    .map((ancestor) => getComputedStyle(ancestor).backgroundColor)
    .reduceRight(blendColor, [255, 255, 255]);
  const ratio = getContrastRatio(blendColor(background, getComputedStyle(element).color), background);
  return ratio < MIN_TEXT_CONTRAST && `has a contrast of ${ratio.toFixed(1)}`;
};

const LAYOUT_CHECKS = [checkHorizontalBounds, checkVerticalBounds, checkTabBarClearance];
const CONTROL_CHECKS = [checkRole, checkLabel, checkTargetSize, ...LAYOUT_CHECKS];
const TEXT_CHECKS = [checkWordBreaks, checkTruncation, checkContrast, ...LAYOUT_CHECKS];

function runChecks(elements: HTMLElement[], checks: Check[]): string[] {
  return elements.flatMap((element) =>
    checks
      .flatMap((check) => check(element) || [])
      .map((fault) => `"${getName(element).slice(0, 40)}" ${fault}`),
  );
}

/** Returns one line for each layout or accessibility fault in what a screen reader can reach. */
export function auditScreen(): string[] {
  const elements = [...document.querySelectorAll("#root *")]
    .filter((element) => element instanceof HTMLElement)
    .filter(isPresented);
  const controls = elements.filter((element) => element.matches(CONTROL_SELECTOR));
  return [
    ...new Set([
      ...runChecks(controls, CONTROL_CHECKS),
      ...runChecks(elements.filter(hasOwnText), TEXT_CHECKS),
    ]),
  ];
}
