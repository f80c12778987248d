/** The shared image looks the same in both colour schemes. */
export const cardColors = { paper: "#FBF7EF" };
