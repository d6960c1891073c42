/** Gives a finished file to the user: through the system's share sheet, or in a browser as a download. */
export type HandOff = (file: { uri: string; name: string; mimeType: string }) => Promise<void>;
