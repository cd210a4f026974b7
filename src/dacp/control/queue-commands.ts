/** The pair names the entry, and the entry to put it after, by their positions before the move. */
export function buildMoveCommand(fromPosition: number, toPosition: number): string {
  const afterPosition = toPosition < fromPosition ? toPosition - 1 : toPosition;
  const pair = `'edit-param.move-pair:${fromPosition},${afterPosition}'`;
  return `playqueue-edit?command=move&edit-params=${pair}`;
}

export function buildRemoveCommand(position: number): string {
  return `playqueue-edit?command=remove&items=${position}`;
}

export function buildShuffleCommand(isEnabled: boolean): string {
  return `setproperty?dacp.shufflestate=${Number(isEnabled)}`;
}
