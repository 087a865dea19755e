/** A child arrives once and cannot be out twice at the same time, so the newer request replaces the older. */
export const isReplacedBy = (request, item) =>
  request.kind === item.kind &&
  request.childId === item.childId &&
  request.date === item.date &&
  (item.kind === 'late' || (request.leaveTime < item.returnTime && item.leaveTime < request.returnTime));
