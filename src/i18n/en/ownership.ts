export const service = { addTask: 'Add task' } as const;
