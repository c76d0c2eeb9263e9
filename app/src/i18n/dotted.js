/** Joins the parts that are there: "Productor · Los Ríos". */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
