export const toDataUri = ({ mimeType, base64 }) =>
  `data:${mimeType};base64,${base64}`;
