import { checkChatTopics } from './chatTopics/checkChatTopics';
import { findDuplicates } from './checkRows';
import type { ShippedContent } from './contentSources';
import { checkCourses } from './courses/checkCourses';
import { checkExercises } from './exercises/checkExercises';
import { checkHabits } from './habits/checkHabits';
import { checkHelplines } from './helplines/checkHelplines';
import { checkIngredients } from './ingredients/checkIngredients';
import { checkLibraryItems } from './library/checkLibraryItems';
import { checkMindSessions } from './mindSessions/checkMindSessions';
import { checkPlans } from './plans/checkPlans';
import { checkReadingLinks } from './readingLinks/checkReadingLinks';
import { checkRecipes } from './recipes/checkRecipes';
import { checkWorkouts } from './workouts/checkWorkouts';

/** Goals, progress and favourites refer to an item by its id alone. */
function checkIdsAcrossTables(content: ShippedContent): string[] {
  const tables = [content.recipes, content.habits, content.exercises, content.workouts, content.mind_sessions, content.library_items];
  return findDuplicates(tables.flat().map(row => row.id)).map(id => `${id}: more than one recipe, habit, exercise, workout, mind session or library item has this id`);
}

/** The faults in `content` that its schemas cannot express, one message each. */
export function checkContent(content: ShippedContent): string[] {
  return [
    ...checkIdsAcrossTables(content),
    ...checkChatTopics(content.chat_topics),
    ...checkCourses(content.courses),
    ...checkExercises(content.exercises),
    ...checkHabits(content.habits, content.recipes, content.ingredients),
    ...checkHelplines(content.helplines),
    ...checkIngredients(content.ingredients),
    ...checkLibraryItems(content.library_items),
    ...checkMindSessions(content.mind_sessions),
    ...checkPlans(content.plans, content.workouts),
    ...checkReadingLinks(content.reading_links),
    ...checkRecipes(content.recipes, content.ingredients),
    ...checkWorkouts(content.workouts, content.exercises),
  ];
}
