export function appendElement(className: string): HTMLElement {
  const element = document.createElement('div');
  element.className = className;
  return document.body.appendChild(element);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
