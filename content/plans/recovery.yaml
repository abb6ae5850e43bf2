- id: shoulder-recovery
  title: Shoulder recovery
  introduction: Four stages after breast or armpit surgery. You move on only when your care team says so, however long that takes, and their instructions always come first.
  category: side_effect
  level: 1
  stages:
    - title: The first days
      description: Once your care team is happy for you to start, try this twice a day with your elbows below your shoulders. Stop and call them now if your wound opens, leaks, swells or turns hot or red.
      workoutIds: [shoulder-first-days]
    - title: Reaching up
      description: Once or twice a day, reach until you feel a mild pull and no further. If fluid gathers near your wound, keep your arm low again and call your care team.
      clearance:
        question: Are any drains out, and has your care team said that you can lift your arm above your shoulder?
        precaution: no_arm_raising
      workoutIds: [shoulder-reaching-up]
    - title: A fuller reach
      description: Stretch once a day, towards the reach that you had before surgery. Ask about physiotherapy if your shoulder is getting stiffer or you notice tight cords in your arm.
      clearance:
        question: Has your care team said that your wound has healed and that you can stretch your chest and shoulder fully?
        precaution: no_arm_raising
      workoutIds: [shoulder-full-reach]
    - title: Strength again
      description: Light resistance and stretching take turns, one session a day at most. Stop and tell your care team if your arm or hand feels heavy, tight or swollen.
      clearance:
        question: Has your care team said that you can push, pull and lift light weights with your arm?
        precaution: no_arm_loading
      workoutIds:
        - shoulder-strength
        - shoulder-full-reach
        - shoulder-strength
        - shoulder-full-reach
        - shoulder-strength
        - shoulder-full-reach
        - shoulder-strength
        - shoulder-full-reach
