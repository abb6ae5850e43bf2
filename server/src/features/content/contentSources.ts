import type { ChatTopic, CommunityGroup, Course, Exercise, Habit, Helpline, Ingredient, LibraryItem, MindSession, Plan, ReadingLink, RecipeSource, Workout } from '@sorrel/domain';

import { loadChatTopics } from './chatTopics/loadChatTopics';
import { loadCommunityGroups } from './communityGroups/loadCommunityGroups';
import { loadCourses } from './courses/loadCourses';
import { loadExercises } from './exercises/loadExercises';
import { loadHabits } from './habits/loadHabits';
import { loadHelplines } from './helplines/loadHelplines';
import { loadIngredients } from './ingredients/loadIngredients';
import { loadLibraryItems } from './library/loadLibraryItems';
import { loadMindSessions } from './mindSessions/loadMindSessions';
import { loadPlans } from './plans/loadPlans';
import { loadReadingLinks } from './readingLinks/loadReadingLinks';
import { loadRecipes } from './recipes/loadRecipes';
import { loadWorkouts } from './workouts/loadWorkouts';

export interface ShippedContent {
  chat_topics: ChatTopic[];
  community_groups: CommunityGroup[];
  courses: Course[];
  exercises: Exercise[];
  habits: Habit[];
  helplines: Helpline[];
  ingredients: Ingredient[];
  library_items: LibraryItem[];
  mind_sessions: MindSession[];
  plans: Plan[];
  reading_links: ReadingLink[];
  recipes: RecipeSource[];
  workouts: Workout[];
}

/** Reads the files under content/ and validates each entry against its schema. */
export function loadContentTables(): ShippedContent {
  return {
    chat_topics: loadChatTopics(),
    community_groups: loadCommunityGroups(),
    courses: loadCourses(),
    exercises: loadExercises(),
    habits: loadHabits(),
    helplines: loadHelplines(),
    ingredients: loadIngredients(),
    library_items: loadLibraryItems(),
    mind_sessions: loadMindSessions(),
    reading_links: loadReadingLinks(),
    recipes: loadRecipes(),
    workouts: loadWorkouts(),
    plans: loadPlans(),
  };
}
