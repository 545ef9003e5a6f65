const NOTE = 'M10 0h48l20 20v48H46a18 18 0 0 0-34.5 0H8a8 8 0 0 1-8-8V10A10 10 0 0 1 10 0Z';
const FOLD = 'M54 8v12a4 4 0 0 0 4 4h12Z';
const CAB =
  'M83 22h15a10 10 0 0 1 8 4l12 16a10 10 0 0 1 2 6v14a6 6 0 0 1-6 6h-1.5A18 18 0 0 0 83 60Z';
const WINDOW = 'M90 30v14h20l-9.3-12.4a4 4 0 0 0-3.2-1.6Z';

const line = (y: number, length: number) => `M15 ${y}a3 3 0 0 0 0 6h${length}a3 3 0 0 0 0-6Z`;
const wheel = (x: number) =>
  `M${x} 60a13 13 0 1 0 0 26 13 13 0 0 0 0-26Zm0 8a5 5 0 1 1 0 10 5 5 0 0 1 0-10Z`;

const WRITING = [line(14, 26), line(28, 26), line(42, 48)];

/** Arriero's mark, a truck whose load is a written note: one path, filled even-odd. */
export const MARK = {
  width: 120,
  height: 86,
  path: [NOTE, FOLD, ...WRITING, CAB, WINDOW, wheel(28.75), wheel(95.25)].join(''),
};
