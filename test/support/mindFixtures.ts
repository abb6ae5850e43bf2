export function buildMindSession(fields = {}) {
  return {
    id: 'slow-breathing',
    title: 'Slow breathing',
    introduction: 'A few slow breaths.',
    type: 'relaxation',
    courseNo: null,
    weekNo: null,
    minutes: 5,
    helpsWith: [],
    therapyTags: [],
    lesson: null,
    script: [{ text: 'Sit comfortably.', pauseSec: 5, startSec: null }],
    suggestion: null,
    audioUrl: null,
    durationSec: null,
    coverUrl: null,
    ...fields,
  };
}
