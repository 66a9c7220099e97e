const twoDecimals = new Intl.NumberFormat('en', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export const formatArea = (areaKm2: number) => twoDecimals.format(areaKm2);
