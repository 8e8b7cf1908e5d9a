export const importing = { title: 'Import from a file' } as const;
