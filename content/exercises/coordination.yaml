- id: seated-march
  title: Seated march
  introduction: A little walk that you can take without leaving your chair.
  category: coordination
  symptoms: [fatigue, low_mood, constipation]
  level: 1
  minutes: 2
  position: seated
  focus: hips, legs
  equipment: [chair]
  traits: []
  steps:
    - Sit tall with your hands resting on your lap.
    - Lift one foot a little way off the floor and put it down.
    - Lift the other foot.
    - Carry on in an easy, even rhythm.
  breathing: Breathe naturally. You should be able to chat.
  commonMistake: Leaning back as the knee lifts. Keep the steps low.
  safetyNote: Slow down or stop if you become breathless or your hip starts to hurt.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 40}, {sets: 3, amount: 45}, {sets: 3, amount: 60}]
  easierId: null
  harderId: seated-cross-tap

- id: seated-cross-tap
  title: Seated opposite knee tap
  introduction: Gives your left and right sides something to do together.
  category: coordination
  symptoms: [fatigue, brain_fog]
  level: 1
  minutes: 2
  position: seated
  focus: arms, legs, attention
  equipment: [chair]
  traits: []
  steps:
    - Sit tall with your elbows bent and your hands in front of you.
    - Lift one knee a little and tap it with the opposite hand.
    - Put the foot down.
    - Change to the other knee and hand. Left and right count as one.
  breathing: Breathe out with each tap.
  commonMistake: Turning or stooping to reach. Keep your chest facing forwards.
  safetyNote: If reaching across pulls on a wound, tap the top of your thigh instead.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 2, amount: 10}, {sets: 2, amount: 15}, {sets: 3, amount: 15}]
  easierId: seated-march
  harderId: standing-cross-tap

- id: standing-cross-tap
  title: Standing opposite knee tap
  introduction: A slow march that also asks for balance and attention.
  category: coordination
  symptoms: [brain_fog, weight_gain, low_mood]
  level: 2
  minutes: 2
  position: standing
  focus: balance, hips, attention
  equipment: []
  traits: [unsupported_balance, core_load]
  steps:
    - Stand tall with your feet hip-width apart.
    - Lift one knee and tap it with the opposite hand.
    - Put the foot down softly.
    - Change sides. Left and right count as one.
  breathing: Breathe out as each knee lifts.
  commonMistake: Bending down to the knee. Bring the knee up to your hand.
  safetyNote: Stand near a worktop, so that you can steady yourself at any time.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 2, amount: 8}, {sets: 2, amount: 12}, {sets: 3, amount: 15}]
  easierId: seated-cross-tap
  harderId: elbow-to-knee

- id: elbow-to-knee
  title: Standing elbow to knee
  introduction: Adds a turn of the waist to your balance work.
  category: coordination
  symptoms: [weight_gain, brain_fog]
  level: 3
  minutes: 4
  position: standing
  focus: waist, balance
  equipment: []
  traits: [unsupported_balance, twist, forceful_twist, spinal_flexion, core_load, arm_above_90, chest_stretch]
  steps:
    - Stand with your fingertips behind your ears and your elbows wide.
    - Lift one knee and turn the opposite elbow towards it.
    - Stand tall again.
    - Change sides. Left and right count as one.
  breathing: Breathe out as you turn, and in as you open.
  commonMistake: Pulling on the head. Your elbow and knee do not have to meet.
  safetyNote: This bends and turns your spine together, so leave it out if your bones are fragile.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: standing-cross-tap
  harderId: null

- id: supported-march
  title: March with a chair
  introduction: Walking practice for days when you stay indoors.
  category: coordination
  symptoms: [fatigue, polyneuropathy, constipation, low_mood]
  level: 1
  minutes: 2
  position: standing
  focus: legs, balance
  equipment: [chair]
  traits: []
  steps:
    - Stand behind a chair and rest both hands on its back.
    - Lift one foot a little and put it down.
    - Lift the other foot.
    - Keep going at an easy walking pace.
  breathing: Breathe in for two steps, and out for two steps.
  commonMistake: Leaning on the chair. Stand tall and keep your hands light.
  safetyNote: Wear well-fitting shoes, and sit down if you feel faint or wobbly.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 40}, {sets: 3, amount: 45}, {sets: 3, amount: 60}]
  easierId: null
  harderId: arm-swing-march

- id: arm-swing-march
  title: Brisk march
  introduction: Warms you up and lifts your pulse, like a brisk walk.
  category: coordination
  symptoms: [fatigue, weight_gain, low_mood, sleep_disorders, constipation]
  level: 2
  minutes: 4
  position: standing
  focus: legs, heart and lungs
  equipment: []
  traits: [unsupported_balance, arm_swing, chest_stretch]
  steps:
    - Stand tall and start marching on the spot.
    - Bend your elbows and swing each arm with the opposite leg.
    - Lift your knees to a comfortable height.
    - Slow down for the last few steps.
  breathing: Breathe more deeply than usual, but stay able to talk.
  commonMistake: Stamping. Put each foot down softly.
  safetyNote: Stop and call your care team now for palpitations or unusual breathlessness. For chest pain, call emergency services.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 40}, {sets: 3, amount: 60}, {sets: 3, amount: 90}]
  easierId: supported-march
  harderId: jog-on-the-spot

- id: jog-on-the-spot
  title: Jog on the spot
  introduction: A short run that needs no route and no good weather.
  category: coordination
  symptoms: [weight_gain, low_mood]
  level: 3
  minutes: 4
  position: standing
  focus: legs, heart and lungs
  equipment: []
  traits: [unsupported_balance, arm_swing, impact, vigorous, leg_load, chest_friction]
  steps:
    - Start by marching on the spot.
    - Spring lightly from one foot to the other.
    - Keep your feet low and let your bent arms swing.
    - Return to a march before you stop.
  breathing: Find a steady rhythm, and slow down if you are gasping.
  commonMistake: Landing on the heels. Stay light on the balls of your feet.
  safetyNote: Wear trainers and whatever chest support is comfortable. Stop if a joint or bone hurts.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 20}, {sets: 3, amount: 30}, {sets: 3, amount: 60}]
  easierId: arm-swing-march
  harderId: null

- id: seated-side-tap
  title: Seated side taps
  introduction: A simple dance step for your chair. Music helps.
  category: coordination
  symptoms: [fatigue, low_mood]
  level: 1
  minutes: 2
  position: seated
  focus: hips, legs
  equipment: [chair]
  traits: []
  steps:
    - Sit tall with your feet together and your hands on your lap.
    - Tap one foot out to the side and bring it back.
    - Tap the other foot out and back. Left and right count as one.
  breathing: Breathe freely, or hum along.
  commonMistake: Dragging the foot. Lift it just clear of the floor.
  safetyNote: Sit far enough back to feel secure, and move bags and cables out of the way.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 2, amount: 10}, {sets: 2, amount: 15}, {sets: 3, amount: 15}]
  easierId: null
  harderId: supported-side-step

- id: supported-side-step
  title: Side steps at the wall
  introduction: Practises the sideways step that catches you when you wobble.
  category: coordination
  symptoms: [fatigue, polyneuropathy, osteoporosis]
  level: 1
  minutes: 2
  position: standing
  focus: hips, balance
  equipment: [wall]
  traits: []
  steps:
    - Face a wall and rest your fingertips on it at chest height.
    - Step one foot to the side.
    - Bring the other foot beside it.
    - Step back the same way. There and back counts as one.
  breathing: Breathe evenly as you step.
  commonMistake: Turning the feet out. Keep your toes pointing at the wall.
  safetyNote: Move rugs away first, and look at your feet if you cannot feel them well.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 12}]
  easierId: seated-side-tap
  harderId: step-touch

- id: step-touch
  title: Step and clap
  introduction: An easy side-to-side step that can lift your mood.
  category: coordination
  symptoms: [low_mood, weight_gain, fatigue]
  level: 2
  minutes: 3
  position: standing
  focus: legs, rhythm
  equipment: []
  traits: [unsupported_balance, arm_swing]
  steps:
    - Step to one side, letting your hands move apart.
    - Tap the other foot beside it and clap softly at waist height.
    - Step, tap and clap to the other side.
    - Keep a steady beat.
  breathing: Breathe freely. You should be able to speak a full sentence.
  commonMistake: Stiff knees. Let them give a little with each step.
  safetyNote: Keep the steps small on carpet, and skip the clap if your hands are sore.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 30}, {sets: 3, amount: 45}, {sets: 3, amount: 75}]
  easierId: supported-side-step
  harderId: crossover-step

- id: crossover-step
  title: Crossover step
  introduction: Nimble footwork for crowded pavements and tight corners.
  category: coordination
  symptoms: [brain_fog]
  level: 3
  minutes: 4
  position: standing
  focus: hips, balance, attention
  equipment: []
  traits: [unsupported_balance]
  steps:
    - Stand with your feet apart and your arms a little out from your sides.
    - Step one foot across in front of the other.
    - Bring it back to where it started.
    - Cross with the other foot. Left and right count as one.
  breathing: Keep your breath flowing while you concentrate.
  commonMistake: Crossing too tightly. Leave a gap between your feet.
  safetyNote: Crossed feet can trip you. Learn the step slowly, facing a worktop.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 1, amount: 5}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: step-touch
  harderId: skater-step

- id: skater-step
  title: Skater hop
  introduction: A gliding side hop that trains you to land steadily.
  category: coordination
  symptoms: [weight_gain]
  level: 3
  minutes: 4
  position: standing
  focus: legs, balance
  equipment: []
  traits: [unsupported_balance, impact, vigorous, leg_load, arm_swing]
  steps:
    - Stand with soft knees and lean a little forwards.
    - Hop sideways on to one foot and tap the other behind it.
    - Let your arms swing low across your body.
    - Hop to the other side. Left and right count as one.
  breathing: Breathe out as you land.
  commonMistake: Hopping too far to land with control. Start small.
  safetyNote: You need a clear, dry floor and trainers. Step instead of hopping if your knees complain.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 8}, {sets: 3, amount: 12}]
  easierId: crossover-step
  harderId: null

- id: seated-heel-toe
  title: Seated heel and toe taps
  introduction: Helps you place your feet exactly where you mean to.
  category: coordination
  symptoms: [fatigue, polyneuropathy, brain_fog]
  level: 1
  minutes: 3
  position: seated
  focus: ankles, attention
  equipment: [chair]
  traits: []
  steps:
    - Sit tall with both feet flat.
    - Reach one foot forwards and tap the heel on the floor.
    - Draw it back and tap the toes near the chair.
    - Keep changing between heel and toes.
  breathing: Breathe at your usual pace.
  commonMistake: Speeding up. Aim for the same two spots every time.
  safetyNote: Tap lightly and keep your shoes on if your soles are tender or numb.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: true
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 2, amount: 14}]
  easierId: null
  harderId: heel-dig

- id: heel-dig
  title: Heel digs with arm curls
  introduction: Gets your arms and legs keeping time together.
  category: coordination
  symptoms: [fatigue, weight_gain, low_mood]
  level: 2
  minutes: 3
  position: standing
  focus: legs, arms, rhythm
  equipment: []
  traits: [unsupported_balance]
  steps:
    - Stand tall with your arms by your sides.
    - Tap one heel in front of you and bend both elbows.
    - Step back and lower your hands.
    - Change feet and keep a steady rhythm.
  breathing: Breathe steadily, at a pace that lets you talk.
  commonMistake: Putting weight on the front heel. Keep it on your standing leg.
  safetyNote: If you feel unsteady, leave out the arms and hold a worktop.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 30}, {sets: 3, amount: 45}, {sets: 3, amount: 60}]
  easierId: seated-heel-toe
  harderId: box-step

- id: box-step
  title: Box step
  introduction: Four steps around a square, for your feet and your concentration.
  category: coordination
  symptoms: [brain_fog, low_mood, weight_gain]
  level: 2
  minutes: 3
  position: standing
  focus: legs, balance, attention
  equipment: []
  traits: [unsupported_balance]
  steps:
    - Imagine a small square on the floor in front of you.
    - Step one foot to its front corner, then the other foot to the other front corner.
    - Step the first foot back, then the second.
    - Keep leading with the same foot.
  breathing: Breathe in for the forward steps, and out for the backward steps.
  commonMistake: Looking down all the time. Glance, then look ahead.
  safetyNote: Check that the floor behind you is clear before you step backwards.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: true
  doses: [{sets: 1, amount: 8}, {sets: 2, amount: 8}, {sets: 3, amount: 12}]
  easierId: heel-dig
  harderId: null

- id: palm-flip
  title: Palm flips
  introduction: A small puzzle for your hands that takes almost no energy.
  category: coordination
  symptoms: [fatigue, brain_fog, polyneuropathy]
  level: 1
  minutes: 2
  position: seated
  focus: hands, attention
  equipment: [chair]
  traits: []
  steps:
    - Sit with your hands just above your thighs, one palm up and one palm down.
    - Turn both hands over at the same moment.
    - Turn them back.
    - Find a steady beat.
  breathing: Breathe softly and keep your jaw loose.
  commonMistake: Both palms ending up the same way. Pause and start again slowly.
  safetyNote: Keep it slow and light if your wrists ache or the skin of your palms is sore.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 30}, {sets: 2, amount: 45}, {sets: 3, amount: 45}]
  easierId: null
  harderId: fist-and-palm

- id: fist-and-palm
  title: Fist and palm swap
  introduction: Each hand does a different job. Muddles are part of it.
  category: coordination
  symptoms: [fatigue, brain_fog, lymphoedema]
  level: 1
  minutes: 2
  position: seated
  focus: hands, arms, attention
  equipment: [chair]
  traits: []
  steps:
    - Sit with one loose fist near your waist.
    - Reach the other hand forwards, low down, with its fingers open.
    - Swap, so that the open hand comes back as a fist and the fist goes out open.
    - Keep swapping.
  breathing: Keep breathing when it gets tricky.
  commonMistake: Punching forwards. Glide, and keep your elbow soft.
  safetyNote: Keep your hands below chest height, and shorten the reach if a line or wound pulls.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 30}, {sets: 2, amount: 45}, {sets: 3, amount: 45}]
  easierId: palm-flip
  harderId: forearm-roll

- id: forearm-roll
  title: Rolling forearms
  introduction: A smooth winding movement that warms up your arms.
  category: coordination
  symptoms: [brain_fog, low_mood]
  level: 1
  minutes: 2
  position: seated
  focus: arms, attention
  equipment: [chair]
  traits: [arm_swing]
  steps:
    - Sit tall and hold your forearms across you, in front of your lower ribs.
    - Circle them around each other, as if winding wool.
    - After a few turns, change direction.
  breathing: Breathe evenly, whichever way you roll.
  commonMistake: Shoulders creeping up. Keep your elbows low.
  safetyNote: Leave a gap between your arms and your chest, so that nothing brushes tender skin.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 30}, {sets: 2, amount: 45}, {sets: 3, amount: 45}]
  easierId: fist-and-palm
  harderId: figure-of-eight

- id: figure-of-eight
  title: Figure of eight
  introduction: Your hand draws a flowing shape and your eyes follow it.
  category: coordination
  symptoms: [brain_fog, stiff_shoulder]
  level: 2
  minutes: 3
  position: standing
  focus: shoulders, attention
  equipment: []
  traits: [arm_swing, unsupported_balance, twist, chest_stretch]
  steps:
    - Stand with your feet apart and reach one arm forwards at waist height.
    - Draw a wide figure of eight, lying on its side.
    - Keep your hand below your shoulder.
    - Follow your thumb with your eyes.
  breathing: Breathe in for one loop, and out for the other.
  commonMistake: Swaying the whole body. Let your arm do the drawing.
  safetyNote: If following your hand makes you dizzy or sick, look straight ahead or sit down.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 6}, {sets: 2, amount: 10}]
  easierId: forearm-roll
  harderId: null

- id: ball-hand-pass
  title: Hand-to-hand ball pass
  introduction: Practises taking hold and letting go.
  category: coordination
  symptoms: [fatigue, polyneuropathy, brain_fog]
  level: 1
  minutes: 2
  position: seated
  focus: hands, attention
  equipment: [chair, ball]
  traits: []
  steps:
    - Sit with a small, soft ball in one hand and your elbows by your sides.
    - Bring your hands together and pass the ball across.
    - Move your hands apart to the width of your knees.
    - Pass it back. There and back counts as one.
  breathing: Breathe calmly as you watch the ball.
  commonMistake: Gripping hard. Hold the ball as lightly as you can.
  safetyNote: If the ball drops, do not dive after it. Rolled-up socks will not roll away.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 10}]
  easierId: null
  harderId: ball-around-waist

- id: ball-around-waist
  title: Ball around the waist
  introduction: Your hands learn to find each other out of sight.
  category: coordination
  symptoms: [brain_fog, stiff_shoulder]
  level: 2
  minutes: 3
  position: standing
  focus: shoulders, hands
  equipment: [ball]
  traits: [chest_stretch, spinal_extension, twist, unsupported_balance]
  steps:
    - Stand with your feet apart, holding a small ball in front of you.
    - Take it round one side to your lower back.
    - Pass it to your other hand.
    - Bring it round to the front and pass it again.
  breathing: Breathe steadily as the ball goes round.
  commonMistake: Arching the back to make room. Stand tall and pass lower down.
  safetyNote: If reaching behind you pulls on a scar, pass the ball at hip height.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: true
  doses: [{sets: 1, amount: 6}, {sets: 2, amount: 6}, {sets: 2, amount: 10}]
  easierId: ball-hand-pass
  harderId: ball-under-knee

- id: ball-under-knee
  title: Ball under the knee
  introduction: Balance, timing and quick hands in one movement.
  category: coordination
  symptoms: [brain_fog]
  level: 3
  minutes: 4
  position: standing
  focus: balance, hips, hands
  equipment: [ball]
  traits: [unsupported_balance, spinal_flexion, deep_spinal_flexion, core_load, leg_load]
  steps:
    - Stand tall with a small ball in one hand.
    - Lift one knee high and pass the ball under that thigh.
    - Put your foot down and stand tall.
    - Pass it back under the other thigh. Left and right count as one.
  breathing: Breathe out as each knee lifts.
  commonMistake: Curling down to the leg. Lift your knee higher instead.
  safetyNote: Put your foot down as soon as you wobble, and let a dropped ball stop before you fetch it.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 1, amount: 4}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: ball-around-waist
  harderId: null

- id: supported-one-leg-stand
  title: One-leg stand with a chair
  introduction: Steady balance practice with support under your hands.
  category: coordination
  symptoms: [polyneuropathy, osteoporosis]
  level: 1
  minutes: 2
  position: standing
  focus: balance, hips
  equipment: [chair]
  traits: [leg_load]
  steps:
    - Stand behind a chair with both hands on its back.
    - Shift your weight on to one leg.
    - Lift the other foot just off the floor and stay there.
    - Put it down gently.
  breathing: Breathe evenly and look at one spot ahead.
  commonMistake: Sinking into the standing hip. Keep your hips level.
  safetyNote: Keep hold of the chair all the time, and touch your foot down whenever you need to.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 2, amount: 15}, {sets: 2, amount: 20}, {sets: 3, amount: 30}]
  easierId: null
  harderId: one-leg-stand

- id: one-leg-stand
  title: One-leg stand
  introduction: Lets your ankle and hip do the balancing by themselves.
  category: coordination
  symptoms: [osteoporosis]
  level: 2
  minutes: 2
  position: standing
  focus: balance, ankles
  equipment: []
  traits: [unsupported_balance, leg_load]
  steps:
    - Stand tall with your arms a little out from your sides.
    - Fix your eyes on one spot.
    - Lift one knee in front of you and stay there.
    - Lower your foot with control.
  breathing: Keep breathing. Small wobbles are how you learn.
  commonMistake: Locking the standing knee. Keep it soft.
  safetyNote: Practise within reach of a worktop, and keep your eyes open.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 2, amount: 10}, {sets: 2, amount: 20}, {sets: 3, amount: 30}]
  easierId: supported-one-leg-stand
  harderId: clock-reach

- id: clock-reach
  title: Clock taps
  introduction: You balance on one leg while the other visits the hours.
  category: coordination
  symptoms: [osteoporosis, brain_fog]
  level: 3
  minutes: 5
  position: standing
  focus: balance, thighs
  equipment: []
  traits: [unsupported_balance, leg_load, core_load]
  steps:
    - Stand on one leg with that knee soft and your hands on your hips.
    - Tap the free foot in front of you, at twelve o'clock.
    - Tap it out to the side, then behind you.
    - Bring it back to the middle. That counts as one.
  breathing: Breathe out with each tap.
  commonMistake: Stepping on to the tapping foot. Touch the floor as lightly as you can.
  safetyNote: Shorten the reach if your standing knee turns inwards or aches.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: true
  doses: [{sets: 1, amount: 4}, {sets: 2, amount: 5}, {sets: 3, amount: 6}]
  easierId: one-leg-stand
  harderId: single-leg-hinge

- id: single-leg-hinge
  title: One-leg tip forwards
  introduction: A demanding balance that strengthens the back of your leg.
  category: coordination
  symptoms: [osteoporosis]
  level: 3
  minutes: 6
  position: standing
  focus: balance, buttocks, back
  equipment: []
  traits: [unsupported_balance, leg_load, core_load]
  steps:
    - Stand on one leg with that knee soft and your hands on your hips.
    - Tip forwards from your hip as the free leg lifts behind you.
    - Stop about halfway, with your back straight.
    - Come upright and touch your foot down.
  breathing: Breathe in as you tip, and out as you rise.
  commonMistake: The lifted hip rolling open. Keep those toes pointing down.
  safetyNote: Have a support within reach, and leave this out on days when you feel dizzy.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: true
  doses: [{sets: 1, amount: 4}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: clock-reach
  harderId: null

- id: forward-back-step
  title: Step forwards and back
  introduction: Builds trust in your feet, one step at a time.
  category: coordination
  symptoms: [fatigue, polyneuropathy, osteoporosis]
  level: 1
  minutes: 3
  position: standing
  focus: legs, balance
  equipment: [chair]
  traits: []
  steps:
    - Stand beside a chair with one hand on its back.
    - Take a small step forwards with one foot, then bring it back.
    - Take a small step backwards with the same foot.
    - Bring your feet together. That counts as one.
  breathing: Breathe naturally and take your time.
  commonMistake: Stepping too far. Stay where the chair is in easy reach.
  safetyNote: Practise in good light, and keep your hand on the chair throughout.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: true
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 8}]
  easierId: null
  harderId: heel-to-toe-steps

- id: heel-to-toe-steps
  title: Heel-to-toe steps
  introduction: Two careful steps along an imaginary line.
  category: coordination
  symptoms: [osteoporosis]
  level: 2
  minutes: 2
  position: standing
  focus: balance, ankles
  equipment: []
  traits: [unsupported_balance]
  steps:
    - Stand tall with your arms a little out from your sides.
    - Put one foot straight in front of the other, heel to toe.
    - Take a second step in the same way.
    - Take two steps back to where you began.
  breathing: Breathe slowly, one breath for each step.
  commonMistake: Hurrying to stay upright. Settle before each new step.
  safetyNote: Work alongside a wall, and step out wide as soon as you feel yourself tipping.
  doseUnit: repetitions
  secondsPerRepetition: 10
  isPerSide: false
  doses: [{sets: 2, amount: 3}, {sets: 2, amount: 5}, {sets: 3, amount: 6}]
  easierId: forward-back-step
  harderId: towel-step-over

- id: towel-step-over
  title: Sideways step-over
  introduction: Practises lifting your feet over things, such as the edge of a shower.
  category: coordination
  symptoms: [osteoporosis]
  level: 2
  minutes: 2
  position: standing
  focus: hips, balance
  equipment: [towel]
  traits: [unsupported_balance]
  steps:
    - Lay a rolled towel on the floor and stand beside it.
    - Lift the nearer foot high and step sideways over it.
    - Bring the other foot over too.
    - Step back the same way. There and back counts as one.
  breathing: Breathe out as you step over.
  commonMistake: Leaving no room for the second foot. Make the first step wide.
  safetyNote: Lay the towel flat to begin with, and pick it up afterwards so that nobody trips.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 2, amount: 4}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: heel-to-toe-steps
  harderId: null

- id: seated-jack
  title: Seated star
  introduction: A star jump with no jump, done from your chair.
  category: coordination
  symptoms: [fatigue, low_mood, weight_gain]
  level: 1
  minutes: 2
  position: seated
  focus: arms, legs, rhythm
  equipment: [chair]
  traits: [arm_swing]
  steps:
    - Sit tall with your feet together and your arms hanging.
    - Step one foot out and lift both arms halfway to the sides.
    - Bring your foot and arms back in.
    - Repeat with the other foot. Left and right count as one.
  breathing: Breathe in as you open, and out as you close.
  commonMistake: Flinging the arms. Keep them smooth and below your shoulders.
  safetyNote: Use a chair without armrests, and rest your arms if they start to feel heavy.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 2, amount: 10}, {sets: 2, amount: 15}, {sets: 3, amount: 15}]
  easierId: null
  harderId: step-jack

- id: step-jack
  title: Stepping star
  introduction: Raises your pulse while one foot always stays on the floor.
  category: coordination
  symptoms: [weight_gain, low_mood, fatigue]
  level: 2
  minutes: 3
  position: standing
  focus: whole body, heart and lungs
  equipment: []
  traits: [arm_swing, arm_above_90, chest_stretch, unsupported_balance]
  steps:
    - Stand with your feet together and your arms by your sides.
    - Tap one foot out and sweep both arms overhead.
    - Bring your foot in and your arms down.
    - Change sides and keep an even pace.
  breathing: Breathe in as your arms rise, and out as they fall.
  commonMistake: Going faster than the shoulders like. Choose a pace at which you can talk.
  safetyNote: Lift your arms only as high as they go without pulling.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 2, amount: 20}, {sets: 3, amount: 40}, {sets: 3, amount: 60}]
  easierId: seated-jack
  harderId: null
