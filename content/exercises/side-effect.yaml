- id: arm-sweep
  title: Light arm strokes
  introduction: A soothing, feather-light stroke for an arm that feels heavy.
  category: side_effect
  symptoms: [lymphoedema, anxiety]
  level: 1
  minutes: 2
  position: seated
  focus: arms
  equipment: [chair]
  traits: [chest_friction]
  steps:
    - Sit with one forearm resting on your lap.
    - Lay your other hand flat on that wrist.
    - Stroke slowly up the outside of your arm to your shoulder.
    - Lift your hand away and begin again at the wrist.
  breathing: Breathe out slowly with each stroke.
  commonMistake: Rubbing firmly. Use no more pressure than you would to stroke a cat.
  safetyNote: Keep off wounds, drains and lines, and follow your therapist's method if you have one. If the arm is red, hot, painful or newly swollen, leave it and call your care team now.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: true
  doses: [{sets: 1, amount: 8}, {sets: 2, amount: 8}, {sets: 2, amount: 10}]
  easierId: null
  harderId: cushion-forearm-turn

- id: cushion-forearm-turn
  title: Forearm turns on a cushion
  introduction: Keeps the muscles of a heavy arm moving while it is supported.
  category: side_effect
  symptoms: [lymphoedema, fatigue, joint_pain]
  level: 1
  minutes: 2
  position: seated
  focus: forearms
  equipment: [chair, cushion]
  traits: []
  steps:
    - Sit with a cushion on your lap and rest both forearms on it.
    - Turn your palms slowly up to the ceiling.
    - Turn them slowly down again.
  breathing: Breathe in as your palms turn up, and out as they turn down.
  commonMistake: Lifting the elbows. Let the cushion take the weight.
  safetyNote: Take off tight rings, watches and bracelets before you begin.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: arm-sweep
  harderId: fist-pump

- id: fist-pump
  title: Hand pumps
  introduction: Opening and closing your hand works the muscles that help fluid move.
  category: side_effect
  symptoms: [lymphoedema, fatigue, polyneuropathy]
  level: 1
  minutes: 3
  position: seated
  focus: hands, forearms
  equipment: [chair]
  traits: []
  steps:
    - Bend one elbow and hold that hand up, with the elbow below your shoulder.
    - Close your fingers slowly into a soft fist.
    - Open your hand and spread your fingers wide.
  breathing: Breathe slowly and deeply throughout.
  commonMistake: Clenching hard. A gentle squeeze is enough.
  safetyNote: Wear your sleeve or glove if you have been given one, and report any new swelling to your care team.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: true
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 2, amount: 15}]
  easierId: cushion-forearm-turn
  harderId: ceiling-elbow-pump

- id: ceiling-elbow-pump
  title: Raised arm pumps in bed
  introduction: Moves your arm while it is raised, so that gravity helps too.
  category: side_effect
  symptoms: [lymphoedema]
  level: 1
  minutes: 3
  position: lying
  focus: arms
  equipment: []
  traits: [arm_above_90]
  steps:
    - Lie on your back and point one arm at the ceiling.
    - Bend the elbow and lower your hand towards your ear.
    - Straighten your arm and open your fingers.
    - Keep your elbow pointing up as you repeat.
  breathing: Breathe in as you bend, and out as you straighten.
  commonMistake: The upper arm waving about. Steady it with your other hand if you like.
  safetyNote: Lower your arm and rest if it aches, tingles or turns cold.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 2, amount: 12}]
  easierId: fist-pump
  harderId: seated-breaststroke

- id: seated-breaststroke
  title: Seated breaststroke
  introduction: A slow swimming stroke that uses every joint in your arms.
  category: side_effect
  symptoms: [lymphoedema, stiff_shoulder]
  level: 2
  minutes: 2
  position: seated
  focus: arms, shoulders, chest
  equipment: [chair]
  traits: [chest_stretch, arm_swing]
  steps:
    - Sit tall with your palms together in front of your chest.
    - Reach both hands forwards, just below shoulder height.
    - Turn your palms out and sweep your arms apart.
    - Bend your elbows and bring your hands back together.
  breathing: Breathe out as you reach, and in as you open.
  commonMistake: Sweeping the arms behind the body. Keep your hands in sight.
  safetyNote: Do fewer strokes next time if your arm feels heavier or tighter afterwards.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: ceiling-elbow-pump
  harderId: ladder-reach

- id: ladder-reach
  title: Ladder reach
  introduction: Combines a high reach with a gentle squeeze of the hand.
  category: side_effect
  symptoms: [lymphoedema, stiff_shoulder]
  level: 2
  minutes: 2
  position: seated
  focus: arms, shoulders, hands
  equipment: [chair]
  traits: [arm_above_90, chest_stretch]
  steps:
    - Sit tall with your hands in front of your shoulders.
    - Reach one open hand up, as if to the rung of a ladder.
    - Close it softly and draw it down.
    - Reach with the other hand. Left and right count as one.
  breathing: Breathe in as you reach, and out as you draw down.
  commonMistake: Leaning from side to side. Keep your body in the middle.
  safetyNote: Choose a lower rung for your treated side if the armpit feels tight.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 4}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: seated-breaststroke
  harderId: null

- id: belly-breathing
  title: Tummy breathing
  introduction: Slow, low breathing that helps your body settle.
  category: side_effect
  symptoms: [fatigue, sleep_disorders, anxiety, lymphoedema]
  level: 1
  minutes: 2
  position: lying
  focus: breath
  equipment: [cushion]
  traits: []
  steps:
    - Lie on your back with your head on a cushion and your knees bent.
    - Rest both hands on your tummy.
    - Let your tummy rise under your hands as you breathe in.
    - Let it sink as you breathe out.
  breathing: In through your nose and slowly out through your mouth, with no holding.
  commonMistake: Taking huge breaths. Keep them quiet and comfortable.
  safetyNote: Go back to ordinary breathing if you feel dizzy or uneasy. Call your care team now if lying flat makes you breathless.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 1, amount: 120}, {sets: 1, amount: 180}, {sets: 1, amount: 300}]
  easierId: null
  harderId: side-rib-breathing

- id: side-rib-breathing
  title: Wide rib breathing
  introduction: Brings your breath back to ribs that have been held still.
  category: side_effect
  symptoms: [fatigue, anxiety, sleep_disorders, lymphoedema]
  level: 1
  minutes: 2
  position: seated
  focus: ribs, breath
  equipment: [chair]
  traits: []
  steps:
    - Sit tall and rest your hands on the sides of your waist, at your lowest ribs.
    - Breathe in and feel your ribs widen into your hands.
    - Breathe out and feel them narrow again.
  breathing: Breathe in for about three counts, and out for about five.
  commonMistake: Lifting the shoulders. Send the breath sideways instead.
  safetyNote: Keep your hands still and clear of wounds. For pain inside your chest or trouble breathing, call emergency services.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 2, amount: 10}]
  easierId: belly-breathing
  harderId: floating-hands

- id: floating-hands
  title: Floating hands
  introduction: A slow movement from qigong, for when you are tired but cannot settle.
  category: side_effect
  symptoms: [fatigue, anxiety, sleep_disorders, low_mood]
  level: 1
  minutes: 3
  position: seated
  focus: arms, breath
  equipment: [chair]
  traits: []
  steps:
    - Sit with your hands resting on your thighs.
    - Let your wrists float up to chest height, fingers hanging.
    - Lift your fingers and let your hands sink, as if through water.
    - Rest them for a moment before you begin again.
  breathing: Breathe in as your hands rise, and out as they sink.
  commonMistake: Holding the arms stiff. Keep your elbows heavy and bent.
  safetyNote: Keep your hands lower than your shoulders, and make the movement smaller as you tire.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 2, amount: 8}, {sets: 2, amount: 10}, {sets: 3, amount: 10}]
  easierId: side-rib-breathing
  harderId: null

- id: tense-and-release
  title: Tighten and let go
  introduction: Shows your muscles the difference between holding on and resting.
  category: side_effect
  symptoms: [sleep_disorders, anxiety, fatigue]
  level: 1
  minutes: 2
  position: lying
  focus: hands, feet
  equipment: []
  traits: []
  steps:
    - Lie on your back with your legs long and your arms by your sides.
    - Make soft fists and draw your toes towards you.
    - Keep that for three counts.
    - Let your hands open and your feet fall loose, and rest.
  breathing: Breathe in as you tighten, and let a long breath out as you release.
  commonMistake: Tightening with full force. A light effort works just as well.
  safetyNote: Leave your feet out if you tend to get cramp at night.
  doseUnit: repetitions
  secondsPerRepetition: 10
  isPerSide: false
  doses: [{sets: 1, amount: 10}, {sets: 1, amount: 15}, {sets: 1, amount: 20}]
  easierId: null
  harderId: bed-long-stretch

- id: bed-long-stretch
  title: Long stretch in bed
  introduction: A slow, full stretch followed by a full rest.
  category: side_effect
  symptoms: [sleep_disorders, fatigue, stiff_shoulder]
  level: 1
  minutes: 2
  position: lying
  focus: whole body
  equipment: []
  traits: [arm_above_90, chest_stretch, spinal_extension]
  steps:
    - Lie on your back with your legs straight.
    - Lift your arms over your head, as far as they go easily.
    - Reach your hands and heels away from each other.
    - Bring your arms down and let everything go heavy.
  breathing: Breathe in as you lengthen, and sigh out as you let go.
  commonMistake: Pointing the toes hard. Lead with your heels to avoid cramp.
  safetyNote: Put a pillow above your head to catch an arm that does not reach the bed.
  doseUnit: repetitions
  secondsPerRepetition: 10
  isPerSide: false
  doses: [{sets: 2, amount: 4}, {sets: 2, amount: 6}, {sets: 2, amount: 8}]
  easierId: tense-and-release
  harderId: null

- id: knee-rock
  title: Knee rocks in bed
  introduction: A soft rocking that eases your back before sleep.
  category: side_effect
  symptoms: [sleep_disorders, constipation, joint_pain, fatigue]
  level: 1
  minutes: 2
  position: lying
  focus: lower back, hips
  equipment: []
  traits: [twist, core_load]
  steps:
    - Lie on your back with your knees bent and together.
    - Let both knees tip a little way to one side.
    - Bring them back to the middle.
    - Tip them to the other side. Left and right count as one.
  breathing: Breathe out as your knees tip, and in as they return.
  commonMistake: Dropping the knees all the way. Keep both shoulders resting on the bed.
  safetyNote: Keep the rocking small and slow if your bones are fragile or your back is sore.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 2, amount: 12}]
  easierId: null
  harderId: seated-trunk-turn

- id: open-book
  title: Open book
  introduction: Unwinds a tight chest and upper back at bedtime.
  category: side_effect
  symptoms: [sleep_disorders, stiff_shoulder]
  level: 2
  minutes: 4
  position: lying
  focus: chest, upper back
  equipment: [cushion]
  traits: [twist, forceful_twist, chest_stretch, arm_above_90]
  steps:
    - Lie on your side with your head on a cushion, knees bent and arms together in front.
    - Lift your top arm towards the ceiling.
    - Let it carry on behind you as your chest and head turn.
    - Bring it slowly back to the other hand.
  breathing: Breathe in as you open, and out as you close.
  commonMistake: The knees sliding apart. Keep one resting on the other.
  safetyNote: This is a deep turn, so leave it out if your bones are fragile. Your hand need not reach the bed.
  doseUnit: repetitions
  secondsPerRepetition: 10
  isPerSide: true
  doses: [{sets: 1, amount: 4}, {sets: 2, amount: 4}, {sets: 2, amount: 6}]
  easierId: seated-trunk-turn
  harderId: null

- id: tummy-circles
  title: Tummy circles
  introduction: A light massage that some people find helps a sluggish bowel.
  category: side_effect
  symptoms: [constipation]
  level: 1
  minutes: 2
  position: lying
  focus: tummy
  equipment: [cushion]
  traits: [core_load]
  steps:
    - Lie on your back with your head on a cushion and your knees bent.
    - Lay one hand flat, low on the right of your tummy.
    - Stroke up to your waist, across, and down the left side.
    - Carry on in slow, light circles.
  breathing: Breathe slowly and let your tummy stay soft.
  commonMistake: Pressing deeply. The weight of your hand is enough.
  safetyNote: Not over a wound, in pregnancy or with cancer in the tummy. With tummy pain, swelling or vomiting, call your care team now.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 1, amount: 18}, {sets: 1, amount: 28}, {sets: 1, amount: 38}]
  easierId: null
  harderId: pelvic-tilt

- id: pelvic-tilt
  title: Pelvic rocking
  introduction: A small rocking movement for a stiff back and a slow tummy.
  category: side_effect
  symptoms: [constipation, joint_pain, sleep_disorders]
  level: 1
  minutes: 2
  position: lying
  focus: lower back, tummy
  equipment: []
  traits: [spinal_flexion, spinal_extension, core_load]
  steps:
    - Lie on your back with your knees bent and your hands on your hips.
    - Flatten your lower back gently into the bed.
    - Release and let a small arch return.
    - Rock slowly between the two.
  breathing: Breathe out as you flatten, and in as you release.
  commonMistake: Lifting the bottom. It stays on the bed.
  safetyNote: Call your care team now about back pain that is getting worse or wakes you at night.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 10}]
  easierId: tummy-circles
  harderId: knee-hug

- id: knee-hug
  title: One-knee hug
  introduction: Can ease trapped wind and a tired lower back.
  category: side_effect
  symptoms: [constipation, sleep_disorders, joint_pain]
  level: 1
  minutes: 2
  position: lying
  focus: lower back, hips
  equipment: []
  traits: [spinal_flexion, arm_load, core_load]
  steps:
    - Lie on your back with your knees bent.
    - Bring one knee towards you and hold it behind the thigh.
    - Draw it gently closer and rest there.
    - Put your foot back on the bed.
  breathing: Breathe into your tummy, and let the knee come closer as you breathe out.
  commonMistake: Lifting the head to meet the knee. Leave it resting.
  safetyNote: Keep your thigh clear of tender areas, and leave this out after a hip replacement.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 2, amount: 15}, {sets: 2, amount: 25}, {sets: 2, amount: 40}]
  easierId: pelvic-tilt
  harderId: null

- id: thumb-to-finger
  title: Thumb to fingertips
  introduction: Practises the fine movements that you need for buttons and zips.
  category: side_effect
  symptoms: [polyneuropathy, fatigue, brain_fog, joint_pain]
  level: 1
  minutes: 2
  position: seated
  focus: fingers
  equipment: [chair]
  traits: []
  steps:
    - Sit with your elbows bent and your hands where you can see them.
    - Touch each thumb to its first finger, making a ring.
    - Move on to the middle, ring and little fingers.
    - Open your hands wide. That counts as one.
  breathing: Breathe easily and keep your shoulders loose.
  commonMistake: Rushing past a finger. Notice each touch.
  safetyNote: Tell your care team before your next treatment if numbness or clumsiness is getting worse.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 10}]
  easierId: null
  harderId: tendon-glide

- id: tendon-glide
  title: Finger shapes
  introduction: Three hand shapes that take stiff fingers through their full movement.
  category: side_effect
  symptoms: [polyneuropathy, joint_pain, fatigue, lymphoedema]
  level: 1
  minutes: 2
  position: seated
  focus: fingers, hands
  equipment: [chair]
  traits: []
  steps:
    - Hold your hands up in front of you, elbows low and fingers straight.
    - Curl just your fingertips into a hook, then straighten.
    - Fold your straight fingers forwards like a roof, then straighten.
    - Make a soft fist, then open. That counts as one.
  breathing: Take one easy breath for each round.
  commonMistake: Bending the wrists. Keep them straight.
  safetyNote: Do not force a finger that clicks or locks. Mention it to your care team.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 8}]
  easierId: thumb-to-finger
  harderId: ball-squeeze

- id: ball-squeeze
  title: Soft ball squeeze
  introduction: Builds your grip for jars, taps and handrails.
  category: side_effect
  symptoms: [polyneuropathy, lymphoedema]
  level: 1
  minutes: 3
  position: seated
  focus: hands, forearms
  equipment: [chair, ball]
  traits: [arm_load]
  steps:
    - Sit with a soft ball in one hand and that elbow bent by your side.
    - Squeeze the ball gently with all your fingers.
    - Keep the squeeze for two counts.
    - Relax your hand fully.
  breathing: Breathe out as you squeeze, and in as you relax.
  commonMistake: Skipping the release. Let your hand rest as long as it works.
  safetyNote: Leave this out while your palms are red, peeling or blistered.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: tendon-glide
  harderId: null

- id: ankle-pump
  title: Ankle pumps in bed
  introduction: Keeps your feet moving and your circulation going while you rest.
  category: side_effect
  symptoms: [polyneuropathy, fatigue]
  level: 1
  minutes: 2
  position: lying
  focus: ankles, calves
  equipment: []
  traits: []
  steps:
    - Lie on your back with your legs straight.
    - Draw the toes of both feet up towards you.
    - Point them gently away.
    - Keep a slow, even rhythm.
  breathing: Breathe in as your toes come up, and out as they point.
  commonMistake: Wiggling only the toes. Move the whole foot from the ankle.
  safetyNote: Look at your legs first. One that is swollen, warm or painful needs a call to your care team now.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 2, amount: 10}, {sets: 2, amount: 15}, {sets: 3, amount: 20}]
  easierId: null
  harderId: foot-ball-roll

- id: foot-ball-roll
  title: Ball roll under the foot
  introduction: Gives numb or tingling feet practice at sensing and steering.
  category: side_effect
  symptoms: [polyneuropathy, fatigue]
  level: 1
  minutes: 3
  position: seated
  focus: feet, ankles
  equipment: [chair, ball]
  traits: []
  steps:
    - Sit in thin-soled slippers, with a soft ball under one foot.
    - Roll the ball slowly from your toes to your heel.
    - Roll it back again.
    - Notice where you feel it clearly and where less so.
  breathing: Breathe calmly, with your attention on your sole.
  commonMistake: Pressing hard to feel more. Keep it light.
  safetyNote: Check your soles for cuts or blisters first, and move the ball away before you stand up.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 2, amount: 25}, {sets: 2, amount: 40}, {sets: 2, amount: 60}]
  easierId: ankle-pump
  harderId: supported-weight-shift

- id: supported-weight-shift
  title: Side-to-side weight shift
  introduction: Helps you sense where your weight is, even with numb feet.
  category: side_effect
  symptoms: [polyneuropathy, fatigue, osteoporosis]
  level: 1
  minutes: 2
  position: standing
  focus: balance, feet
  equipment: [chair]
  traits: []
  steps:
    - Stand behind a chair with your hands on its back and your feet apart.
    - Move your weight slowly on to one foot.
    - Keep both feet on the floor.
    - Move across to the other foot. Left and right count as one.
  breathing: Breathe out as you arrive on each side.
  commonMistake: Tipping the shoulders. Move your whole body across, staying tall.
  safetyNote: Wear closed, flat shoes, and have a second seat behind you in case you tire.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: foot-ball-roll
  harderId: heel-toe-rock

- id: heel-toe-rock
  title: Heel-to-toe rocking
  introduction: Trains your ankles to correct a sway forwards or backwards.
  category: side_effect
  symptoms: [polyneuropathy, osteoporosis]
  level: 1
  minutes: 2
  position: standing
  focus: balance, ankles
  equipment: [chair]
  traits: [leg_load]
  steps:
    - Stand behind a chair and hold its back with both hands.
    - Roll forwards and lift your heels a little.
    - Roll back and lift your toes a little.
    - Rock smoothly between the two.
  breathing: Breathe in as you roll forwards, and out as you roll back.
  commonMistake: Sticking the bottom out as the toes lift. Stay tall.
  safetyNote: Use a heavy chair or a worktop that cannot tip, and keep the backward rock small.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 2, amount: 8}, {sets: 2, amount: 12}, {sets: 3, amount: 12}]
  easierId: supported-weight-shift
  harderId: supported-tandem-stand

- id: supported-tandem-stand
  title: Heel-to-toe stand
  introduction: A narrow stance that sharpens your balance, with a hand on support.
  category: side_effect
  symptoms: [polyneuropathy, osteoporosis]
  level: 2
  minutes: 3
  position: standing
  focus: balance, ankles
  equipment: [chair]
  traits: []
  steps:
    - Stand beside a chair with one hand on its back.
    - Put one foot straight in front of the other, heel to toe.
    - Share your weight between both feet, look ahead and stay.
    - Step your feet side by side again.
  breathing: Breathe slowly and let your ankles make their small corrections.
  commonMistake: Leaning on the back leg. Stay over the middle.
  safetyNote: Keep your hand on the chair and your eyes open. Move the front foot outwards if you sway a lot.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 2, amount: 15}, {sets: 2, amount: 25}, {sets: 3, amount: 30}]
  easierId: heel-toe-rock
  harderId: null

- id: wall-posture
  title: Stand tall at the wall
  introduction: Reminds your back muscles what upright feels like.
  category: side_effect
  symptoms: [osteoporosis, fatigue]
  level: 1
  minutes: 2
  position: standing
  focus: posture, upper back
  equipment: [wall]
  traits: [spinal_extension, chest_stretch]
  steps:
    - Stand with your bottom and upper back against a wall, heels a little forwards.
    - Turn your palms forwards and ease your shoulders towards the wall.
    - Grow tall with your chin level, and stay.
    - Relax your arms and shoulders.
  breathing: Breathe evenly, growing a little taller with each breath in.
  commonMistake: Tipping the head back to touch the wall. It does not have to reach.
  safetyNote: Tell your care team if you have lost height. Call them now about back pain that is new or getting worse.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 3, amount: 15}, {sets: 3, amount: 25}, {sets: 3, amount: 40}]
  easierId: null
  harderId: standing-back-extension

- id: standing-back-extension
  title: Standing chest lift
  introduction: Works the muscles that help to keep your back from stooping.
  category: side_effect
  symptoms: [osteoporosis]
  level: 1
  minutes: 2
  position: standing
  focus: upper back, chest
  equipment: []
  traits: [spinal_extension, chest_stretch, unsupported_balance]
  steps:
    - Stand with your feet apart and your hands on the back of your hips.
    - Draw your elbows gently back.
    - Lift your breastbone so that your upper back arches a little.
    - Return to upright.
  breathing: Breathe in as you lift, and out as you return.
  commonMistake: Bending from the waist or dropping the head back. Keep the lift high and small.
  safetyNote: If you have had a fracture in your spine, check with a physiotherapist before you try this.
  doseUnit: repetitions
  secondsPerRepetition: 7
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: wall-posture
  harderId: sphinx
