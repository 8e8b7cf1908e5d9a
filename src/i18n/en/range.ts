export const range = { title: 'Range' } as const;
