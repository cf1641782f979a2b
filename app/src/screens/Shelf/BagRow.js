export const BagRow = () => null;
