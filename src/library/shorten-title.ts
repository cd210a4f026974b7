const TAIL_FRACTION = 0.55;
/** Between a work and its movement, as in `Symphony No. 9: II. Largo`. */
const PART_SEPARATOR = /(?::| [-–—]) /;

/**
 * Cuts the middle out of a title longer than `maxLength` code points, at word boundaries where it
 * has any. Titles of one work differ only at the end, which an ordinary ellipsis would hide.
 */
export function shortenTitle(title: string, maxLength: number): string {
  const characters = [...title];
  if (characters.length <= maxLength) return title;

  const ending = characters.slice(-Math.ceil(maxLength * TAIL_FRACTION)).join('');
  const boundary = PART_SEPARATOR.exec(ending) ?? / /.exec(ending);
  const tail = boundary ? ending.slice(boundary.index + boundary[0].length) : ending;
  const beginning = characters.slice(0, maxLength - [...tail].length - 2).join('');
  return `${beginning.replace(/[\s,:]+\S*$/, '')}… ${tail}`;
}
