export type CoachMood = 'calm' | 'caring' | 'celebrating' | 'resting' | 'thirsty';
