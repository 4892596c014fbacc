export type AssistantRefusal = 'assistantUnavailable';
