/**
 * Returns the COI of each of `rows` from the whole relationship matrix: the reference for pedigrees with too many
 * paths to count. Parents must precede their offspring. It shares no code with the app.
 */
export function computeTabularCoefficients(rows) {
  // Row and column 0 belong to the unknown parent.
  const indexesById = new Map([[null, 0], ...rows.map(({ id }, position) => [id, position + 1])]);
  const matrix = Array.from(indexesById, () => new Float64Array(indexesById.size));
  const coefficients = new Map();
  for (const { id, sireId, damId } of rows) {
    const [index, sireIndex, damIndex] = [id, sireId, damId].map((key) => indexesById.get(key));
    for (let olderIndex = 1; olderIndex < index; olderIndex++) {
      const relationship = (matrix[sireIndex][olderIndex] + matrix[damIndex][olderIndex]) / 2;
      matrix[index][olderIndex] = relationship;
      matrix[olderIndex][index] = relationship;
    }
    coefficients.set(id, matrix[sireIndex][damIndex] / 2);
    matrix[index][index] = 1 + coefficients.get(id);
  }
  return coefficients;
}
