export async function canSeePhoto(db, viewer, { userId }) {
  return viewer.id === userId;
}
