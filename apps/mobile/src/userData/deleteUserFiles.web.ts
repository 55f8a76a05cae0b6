/** In a browser the app writes no file besides its database. */
export async function deleteUserFiles(): Promise<void> {}
