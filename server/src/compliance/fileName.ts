/** A phone chooses a scanned note's number, so it is made safe before it names a file. */
export const fileNameOf = (number: string): string => number.replace(/[^\w-]/g, '_');
