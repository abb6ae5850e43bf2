- id: shoulder-shrug
  title: Shoulder lift and release
  introduction: Lets go of the tension that gathers around your neck.
  category: stretching
  symptoms: [fatigue, stiff_shoulder, anxiety, lymphoedema]
  level: 1
  minutes: 2
  position: seated
  focus: shoulders, neck
  equipment: [chair]
  traits: []
  steps:
    - Sit with your arms hanging loosely.
    - Lift both shoulders towards your ears.
    - Pause for a moment.
    - Let them sink slowly, as low as they will go.
  breathing: Breathe in as you lift, and sigh out as you release.
  commonMistake: Poking the chin forwards. Keep your head still.
  safetyNote: In the first days after surgery, lift only as far as your wound stays comfortable.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: null
  harderId: shoulder-roll

- id: shoulder-roll
  title: Shoulder rolls
  introduction: Loosens stiff shoulders without lifting your arms.
  category: stretching
  symptoms: [fatigue, stiff_shoulder, lymphoedema]
  level: 1
  minutes: 2
  position: seated
  focus: shoulders, upper back
  equipment: [chair]
  traits: []
  steps:
    - Sit tall with your hands resting on your thighs.
    - Bring your shoulders forwards and up.
    - Roll them gently back and down.
    - Carry on in slow, smooth circles.
  breathing: Breathe in as your shoulders rise, and out as they fall.
  commonMistake: Rushing. Give each circle one whole breath.
  safetyNote: Keep the circles small if they tug on a dressing, a drain or a port.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: shoulder-shrug
  harderId: elbow-circle

- id: elbow-circle
  title: Elbow circles
  introduction: Takes your shoulders through a wider circle.
  category: stretching
  symptoms: [stiff_shoulder, lymphoedema]
  level: 2
  minutes: 2
  position: seated
  focus: shoulders, chest
  equipment: [chair]
  traits: [arm_above_90, chest_stretch]
  steps:
    - Sit tall and put your fingertips on your shoulders.
    - Bring your elbows forwards and up.
    - Open them out to the sides.
    - Lower them to finish the circle.
  breathing: Breathe in as your elbows rise, and out as they lower.
  commonMistake: Ducking the head. Look ahead and make the circle smaller.
  safetyNote: Wait until drains are out and you are cleared to lift your arms above your shoulders.
  doseUnit: repetitions
  secondsPerRepetition: 5
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: shoulder-roll
  harderId: null

- id: chin-tuck
  title: Chin glide
  introduction: Eases the back of your neck after reading or resting on pillows.
  category: stretching
  symptoms: [joint_pain]
  level: 1
  minutes: 2
  position: seated
  focus: neck
  equipment: [chair]
  traits: [spinal_flexion]
  steps:
    - Sit tall and look straight ahead.
    - Glide your head backwards, as if making a double chin.
    - Pause and feel the back of your neck lengthen.
    - Let your head return.
  breathing: Breathe out as you glide back, and in as you release.
  commonMistake: Nodding down. Keep your eyes level.
  safetyNote: Stop if you feel dizzy or notice tingling in your arms.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 8}]
  easierId: null
  harderId: neck-turn

- id: neck-turn
  title: Slow head turns
  introduction: Makes it easier to look over your shoulder.
  category: stretching
  symptoms: [joint_pain, stiff_shoulder]
  level: 1
  minutes: 2
  position: seated
  focus: neck
  equipment: [chair]
  traits: [twist]
  steps:
    - Sit tall with your hands on your thighs.
    - Turn your head slowly to one side and pause.
    - Come back to the middle.
    - Turn to the other side. Left and right count as one.
  breathing: Breathe out as you turn, and in as you come back.
  commonMistake: The shoulders turning too. Keep them facing forwards.
  safetyNote: Never force the turn. Call your care team now about neck pain that is getting worse or wakes you at night.
  doseUnit: repetitions
  secondsPerRepetition: 10
  isPerSide: false
  doses: [{sets: 2, amount: 4}, {sets: 2, amount: 5}, {sets: 2, amount: 8}]
  easierId: chin-tuck
  harderId: neck-side-stretch

- id: neck-side-stretch
  title: Side neck stretch
  introduction: Softens the tight line between your ear and your shoulder.
  category: stretching
  symptoms: [stiff_shoulder, anxiety, sleep_disorders]
  level: 1
  minutes: 2
  position: seated
  focus: neck, shoulders
  equipment: [chair]
  traits: [spinal_flexion]
  steps:
    - Sit tall and let your arms hang.
    - Tip one ear towards the shoulder on that side.
    - Let the other shoulder stay heavy, and rest there.
    - Bring your head slowly upright.
  breathing: Breathe slowly, softening a little with each breath out.
  commonMistake: Pulling the head with a hand. Its own weight is enough.
  safetyNote: Ease off if it pulls over a port or sends tingling down your arm.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 2, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: neck-turn
  harderId: null

- id: pendulum
  title: Arm pendulum
  introduction: Lets gravity loosen your shoulder while the muscles rest.
  category: stretching
  symptoms: [stiff_shoulder]
  level: 1
  minutes: 2
  position: standing
  focus: shoulders
  equipment: [chair]
  traits: [arm_swing, arm_weight_bearing, spinal_flexion]
  steps:
    - Rest one hand on the back of a chair and lean a little forwards.
    - Let your other arm hang straight down.
    - Swing it in slow circles, about the size of a plate.
    - Let it come to rest before you stand up.
  breathing: Breathe easily and let your jaw relax.
  commonMistake: Steering the arm stiffly. Let it dangle.
  safetyNote: Come up slowly, and stop if the hanging hand throbs or feels full.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 2, amount: 15}, {sets: 2, amount: 25}, {sets: 2, amount: 40}]
  easierId: null
  harderId: lying-clasped-arm-raise

- id: lying-clasped-arm-raise
  title: Assisted arm raise in bed
  introduction: Your easier arm guides the stiffer one overhead.
  category: stretching
  symptoms: [stiff_shoulder, lymphoedema]
  level: 1
  minutes: 2
  position: lying
  focus: shoulders, armpits
  equipment: []
  traits: [arm_above_90, chest_stretch, spinal_extension]
  steps:
    - Lie on your back with your knees bent and your hands clasped on your tummy.
    - Lift your hands towards the ceiling, with soft elbows.
    - Carry on over your head until you feel a mild stretch.
    - Bring your hands slowly back down.
  breathing: Breathe in as you lift, and out as you ease into the stretch.
  commonMistake: Arching the back to go further. Keep your ribs resting down.
  safetyNote: Start only when drains are out and your care team is happy for you to reach overhead.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 8}]
  easierId: pendulum
  harderId: wall-climb

- id: wall-climb
  title: Wall climb
  introduction: Brings back your upward reach, a finger's width at a time.
  category: stretching
  symptoms: [stiff_shoulder]
  level: 1
  minutes: 2
  position: standing
  focus: shoulders, armpits
  equipment: [wall]
  traits: [arm_above_90, chest_stretch]
  steps:
    - Face a wall and put your fingertips on it at shoulder height.
    - Walk your fingers up until you feel a mild stretch.
    - Pause there.
    - Slide your hand gently back down.
  breathing: Breathe normally as you climb, and out slowly at the top.
  commonMistake: Hitching the shoulder up to gain height. Keep both shoulders level.
  safetyNote: Mild pulling is expected, sharp pain is not. Tell your care team if you see tight cords in your arm.
  doseUnit: repetitions
  secondsPerRepetition: 10
  isPerSide: true
  doses: [{sets: 1, amount: 5}, {sets: 2, amount: 5}, {sets: 2, amount: 8}]
  easierId: lying-clasped-arm-raise
  harderId: stick-overhead-raise

- id: stick-overhead-raise
  title: Overhead raise with a stick
  introduction: A light stick helps both shoulders move evenly.
  category: stretching
  symptoms: [stiff_shoulder]
  level: 2
  minutes: 2
  position: seated
  focus: shoulders, chest
  equipment: [chair, stick]
  traits: [arm_above_90, chest_stretch]
  steps:
    - Sit tall and hold a light stick on your thighs, hands shoulder-width apart.
    - Lift it forwards and up with long arms.
    - Pause where you feel a mild stretch.
    - Lower it to your thighs.
  breathing: Breathe in as the stick rises, and out as it lowers.
  commonMistake: One end rising higher. Let your stiffer side set the height.
  safetyNote: Use something very light, such as a cardboard tube, and do not push through pain.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 1, amount: 5}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: wall-climb
  harderId: wall-angel

- id: wall-angel
  title: Wall angel
  introduction: A thorough opener for your chest and upper back.
  category: stretching
  symptoms: [stiff_shoulder, osteoporosis]
  level: 3
  minutes: 4
  position: standing
  focus: shoulders, chest, upper back
  equipment: [wall]
  traits: [arm_above_90, chest_stretch, spinal_extension]
  steps:
    - Stand with your back against a wall and your feet a little forwards.
    - Open your bent arms against the wall, hands pointing up.
    - Slide your arms up as far as they stay near the wall.
    - Draw your elbows back down.
  breathing: Breathe in as you slide up, and out as you draw down.
  commonMistake: The lower back arching away. Let your hands leave the wall instead.
  safetyNote: Stop if your hands tingle or go numb, and try again another day with your arms lower.
  doseUnit: repetitions
  secondsPerRepetition: 7
  isPerSide: false
  doses: [{sets: 1, amount: 5}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: stick-overhead-raise
  harderId: null

- id: elbow-wing
  title: Low elbow lifts
  introduction: A small sideways movement that keeps your shoulders from stiffening.
  category: stretching
  symptoms: [fatigue, stiff_shoulder, lymphoedema]
  level: 1
  minutes: 2
  position: seated
  focus: shoulders
  equipment: [chair]
  traits: []
  steps:
    - Sit tall with your elbows bent by your sides and your hands in front.
    - Float your elbows out sideways.
    - Stop about halfway to shoulder height.
    - Lower them softly to your ribs.
  breathing: Breathe in as your elbows lift, and out as they lower.
  commonMistake: Shrugging. Leave your shoulders low and move from the arms.
  safetyNote: Keep your elbows well below your shoulders, and stop before an armpit wound pulls.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: null
  harderId: side-wall-climb

- id: side-wall-climb
  title: Sideways wall climb
  introduction: Works on the sideways reach, which is often the last to return.
  category: stretching
  symptoms: [stiff_shoulder]
  level: 1
  minutes: 2
  position: standing
  focus: shoulders, armpits
  equipment: [wall]
  traits: [arm_above_90, chest_stretch]
  steps:
    - Stand side-on to a wall, a little less than an arm's length away.
    - Put your fingertips on it and walk them upwards.
    - Pause when you feel a mild stretch under your arm.
    - Slide your hand slowly down.
  breathing: Keep breathing as you climb, with a long breath out at the top.
  commonMistake: Leaning away from the wall. Stay upright and face forwards.
  safetyNote: Stop and call your care team now if your wound leaks or opens, or if a swelling appears near it.
  doseUnit: repetitions
  secondsPerRepetition: 10
  isPerSide: true
  doses: [{sets: 1, amount: 5}, {sets: 2, amount: 5}, {sets: 2, amount: 8}]
  easierId: elbow-wing
  harderId: snow-angel

- id: snow-angel
  title: Snow angel
  introduction: A wide, slow sweep with the floor carrying your arms.
  category: stretching
  symptoms: [stiff_shoulder, lymphoedema]
  level: 2
  minutes: 2
  position: floor
  focus: shoulders, chest
  equipment: [mat]
  traits: [arm_above_90, chest_stretch, spinal_extension]
  steps:
    - Lie on your back with your knees bent and your arms by your sides, palms up.
    - Slide your arms out and up along the floor.
    - Pause where the stretch begins.
    - Slide them back to your sides.
  breathing: Breathe in as your arms sweep up, and out as they return.
  commonMistake: Forcing the hands to stay down. Let them hover if they need to.
  safetyNote: Skin and muscle can stay tight for months after radiotherapy, so widen the sweep gradually.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: false
  doses: [{sets: 1, amount: 5}, {sets: 2, amount: 6}, {sets: 3, amount: 8}]
  easierId: side-wall-climb
  harderId: null

- id: forearm-opener
  title: Forearm opener
  introduction: Turns your shoulders outwards, as you do to put on a coat.
  category: stretching
  symptoms: [stiff_shoulder, fatigue]
  level: 1
  minutes: 2
  position: seated
  focus: shoulders, chest
  equipment: [chair]
  traits: [chest_stretch]
  steps:
    - Sit with your elbows bent at your waist and your palms facing up.
    - Keep your elbows in and move your hands apart.
    - Pause at a mild stretch.
    - Bring your hands back in front of you.
  breathing: Breathe in as you open, and out as you close.
  commonMistake: Elbows leaving the waist. Imagine holding a newspaper under each arm.
  safetyNote: Open only until you first feel the front of your chest, especially near a new scar.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 3, amount: 10}]
  easierId: null
  harderId: lying-elbow-opener

- id: lying-elbow-opener
  title: Lying chest opener
  introduction: Opens your chest, and practises a position often used for radiotherapy.
  category: stretching
  symptoms: [stiff_shoulder]
  level: 1
  minutes: 2
  position: lying
  focus: chest, armpits
  equipment: [cushion]
  traits: [arm_above_90, chest_stretch]
  steps:
    - Lie on your back with your knees bent and your head on a cushion.
    - Put your fingertips behind your ears, elbows pointing up.
    - Let your elbows sink out to the sides, and rest there.
    - Bring them back together before you lower your arms.
  breathing: Breathe slowly, letting your elbows grow heavier as you breathe out.
  commonMistake: Pressing the elbows down. Let their own weight do the work.
  safetyNote: If the stretch is strong, put a pillow under each elbow. Come out if your fingers tingle.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: false
  doses: [{sets: 3, amount: 15}, {sets: 3, amount: 20}, {sets: 3, amount: 30}]
  easierId: forearm-opener
  harderId: wall-chest-stretch

- id: wall-chest-stretch
  title: Chest stretch at the wall
  introduction: A deeper stretch for a chest that feels tight after treatment.
  category: stretching
  symptoms: [stiff_shoulder]
  level: 2
  minutes: 2
  position: standing
  focus: chest, shoulders
  equipment: [wall]
  traits: [chest_stretch, arm_load, twist, arm_above_90]
  steps:
    - Stand side-on to a wall and rest your forearm on it, elbow at shoulder height.
    - Step the foot nearest the wall forwards.
    - Turn your chest gently away until you feel a stretch, and stay.
    - Turn back before you lower your arm.
  breathing: Take slow breaths into the side that you are stretching.
  commonMistake: The shoulder rolling forwards. Keep it back and low.
  safetyNote: Leave this out while your skin is broken or sore from radiotherapy.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 1, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: lying-elbow-opener
  harderId: null

- id: hand-behind-back
  title: Hand up your back
  introduction: Helps with tucking in a shirt or reaching a fastening.
  category: stretching
  symptoms: [stiff_shoulder]
  level: 1
  minutes: 2
  position: standing
  focus: shoulders
  equipment: []
  traits: [chest_stretch]
  steps:
    - Stand with your feet hip-width apart.
    - Put the back of one hand on your lower back.
    - Slide it up your spine as far as is comfortable.
    - Slide it down and let your arm hang.
  breathing: Breathe out as your hand slides up, and in as it comes down.
  commonMistake: Stooping to reach higher. Stay tall.
  safetyNote: Stop short of any pinch, and hold a worktop if you are unsteady. Leave this out with cancer in your arm or shoulder bones.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: true
  doses: [{sets: 1, amount: 5}, {sets: 2, amount: 5}, {sets: 2, amount: 8}]
  easierId: null
  harderId: cross-body-stretch

- id: cross-body-stretch
  title: Arm across the body
  introduction: Stretches the back of your shoulder and your shoulder blade.
  category: stretching
  symptoms: [stiff_shoulder]
  level: 2
  minutes: 2
  position: seated
  focus: backs of shoulders
  equipment: [chair]
  traits: [arm_load, chest_friction]
  steps:
    - Sit tall and bring one arm across you, just below shoulder height.
    - Cup that elbow with your other hand.
    - Draw the arm gently closer and stay there.
    - Release and lower both arms.
  breathing: Breathe slowly into your upper back.
  commonMistake: Turning the body along with the arm. Keep your chest facing forwards.
  safetyNote: Hold your arm lightly if it is swollen, and do not press it against a tender chest.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 1, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: hand-behind-back
  harderId: towel-back-stretch

- id: towel-back-stretch
  title: Towel shoulder stretch
  introduction: Works on the last part of your shoulder movement.
  category: stretching
  symptoms: [stiff_shoulder]
  level: 3
  minutes: 4
  position: standing
  focus: shoulders, upper arms
  equipment: [towel]
  traits: [arm_above_90, arm_load, chest_stretch, unsupported_balance]
  steps:
    - Hold a towel in one hand and drop it behind your head.
    - Take its lower end behind your waist with your other hand.
    - Draw the towel slowly up, as if drying your back.
    - Draw it slowly down again.
  breathing: Breathe out as you draw up, and in as you draw down.
  commonMistake: Pushing the head forwards. Use a longer towel.
  safetyNote: Guide the lower arm gently and never tug it. Stop if either shoulder catches.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: true
  doses: [{sets: 1, amount: 4}, {sets: 2, amount: 5}, {sets: 2, amount: 8}]
  easierId: cross-body-stretch
  harderId: null

- id: wrist-circle
  title: Wrist circles
  introduction: Loosens wrists that feel stiff, especially in the morning.
  category: stretching
  symptoms: [fatigue, joint_pain, lymphoedema, polyneuropathy]
  level: 1
  minutes: 2
  position: seated
  focus: wrists, hands
  equipment: [chair]
  traits: []
  steps:
    - Sit with your elbows bent by your sides.
    - Curl your fingers loosely.
    - Draw slow circles with both hands.
    - Change direction halfway through.
  breathing: Breathe easily and let your shoulders drop.
  commonMistake: Circling the whole arm. Keep your forearms still.
  safetyNote: Rest a wrist that is hot, red or swollen, and call your care team now.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: false
  doses: [{sets: 2, amount: 8}, {sets: 2, amount: 12}, {sets: 3, amount: 12}]
  easierId: null
  harderId: wrist-bend

- id: wrist-bend
  title: Wrist waves
  introduction: Stretches both sides of your forearms without any pressure.
  category: stretching
  symptoms: [fatigue, joint_pain, lymphoedema]
  level: 1
  minutes: 2
  position: seated
  focus: wrists, forearms
  equipment: [chair]
  traits: []
  steps:
    - Sit with your forearms in front of you, palms down.
    - Lift your hands so that your fingers point up, and pause.
    - Lower your hands so that your fingers point down, and pause.
  breathing: Breathe in as your hands lift, and out as they lower.
  commonMistake: Tensing the fingers. Keep them long and easy.
  safetyNote: Make the movement smaller if it brings on pins and needles.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: false
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 3, amount: 10}]
  easierId: wrist-circle
  harderId: forearm-stretch

- id: forearm-stretch
  title: Forearm stretch
  introduction: A longer stretch from your palm to your elbow.
  category: stretching
  symptoms: [joint_pain]
  level: 2
  minutes: 2
  position: seated
  focus: forearms, wrists
  equipment: [chair]
  traits: [arm_load]
  steps:
    - Reach one arm forwards at chest height, with the fingers pointing up.
    - Lay your other hand across those fingers.
    - Ease them back towards you and stay there.
    - Let go and lower your arms.
  breathing: Breathe slowly and evenly as you hold.
  commonMistake: Pulling on the fingertips alone. Spread the pressure across the hand.
  safetyNote: If you have cording, keep the elbow a little bent and the stretch mild.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 1, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: wrist-bend
  harderId: null

- id: ankle-circle
  title: Ankle circles
  introduction: Frees your ankles before you stand up and walk.
  category: stretching
  symptoms: [fatigue, polyneuropathy, joint_pain]
  level: 1
  minutes: 3
  position: seated
  focus: ankles, feet
  equipment: [chair]
  traits: []
  steps:
    - Sit well back and lift one foot just off the floor, in front of you.
    - Draw slow circles with your toes.
    - Change direction halfway through.
    - Put your foot down.
  breathing: Let your breath come and go by itself.
  commonMistake: Circling from the knee. Keep your shin still.
  safetyNote: If your feet are numb, watch the foot so that it does not knock the chair.
  doseUnit: repetitions
  secondsPerRepetition: 4
  isPerSide: true
  doses: [{sets: 2, amount: 6}, {sets: 2, amount: 10}, {sets: 2, amount: 14}]
  easierId: null
  harderId: towel-calf-stretch

- id: towel-calf-stretch
  title: Calf stretch with a towel
  introduction: Eases tight calves with no need to balance.
  category: stretching
  symptoms: [polyneuropathy, joint_pain]
  level: 1
  minutes: 2
  position: seated
  focus: calves
  equipment: [chair, towel]
  traits: [arm_load]
  steps:
    - Sit near the front of a chair with one leg straight, heel on the floor.
    - Loop a long towel around the ball of that foot.
    - Sit tall, draw your toes towards you with the towel, and stay.
    - Let the towel go slack.
  breathing: Breathe out as you ease into the stretch, then breathe normally.
  commonMistake: Slumping towards the foot. Hold the very ends of the towel.
  safetyNote: Never stretch a calf that is swollen, warm or painful. Call your care team now instead.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 2, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: ankle-circle
  harderId: standing-calf-stretch

- id: standing-calf-stretch
  title: Standing calf stretch
  introduction: A good stretch to finish a walk.
  category: stretching
  symptoms: [polyneuropathy, joint_pain]
  level: 2
  minutes: 2
  position: standing
  focus: calves, ankles
  equipment: [chair]
  traits: [leg_load]
  steps:
    - Stand behind a chair with your hands resting on its back.
    - Step one foot back and press that heel down.
    - Bend your front knee until you feel the back calf stretch, and stay.
    - Step your feet together.
  breathing: Take slow, even breaths while you hold.
  commonMistake: The back foot turning out. Point both feet at the chair.
  safetyNote: Hold still without bouncing, and shorten the step if your heel hurts.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 1, amount: 20}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: towel-calf-stretch
  harderId: null

- id: seated-hamstring-stretch
  title: Seated back-of-leg stretch
  introduction: Lengthens the muscles that tighten when you sit a lot.
  category: stretching
  symptoms: [joint_pain, fatigue]
  level: 1
  minutes: 2
  position: seated
  focus: backs of thighs
  equipment: [chair]
  traits: [spinal_flexion]
  steps:
    - Sit near the front of a chair and straighten one leg, heel on the floor.
    - Rest both hands on your bent leg.
    - Tip a little forwards from your hips and stay there.
    - Come upright and draw your foot back.
  breathing: Breathe out as you tip forwards, then breathe slowly.
  commonMistake: Reaching for the toes. Keep your chest lifted.
  safetyNote: Keep your back straight, above all if your bones are fragile. A small lean is enough.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 2, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: null
  harderId: lying-hamstring-stretch

- id: lying-hamstring-stretch
  title: Lying back-of-leg stretch
  introduction: A fuller leg stretch with your back supported.
  category: stretching
  symptoms: [joint_pain, sleep_disorders]
  level: 2
  minutes: 2
  position: lying
  focus: backs of thighs, calves
  equipment: []
  traits: [arm_load]
  steps:
    - Lie on your back with both knees bent.
    - Lift one leg and hold it behind the thigh with both hands.
    - Straighten that knee until you feel a stretch, and stay.
    - Bend the knee and put your foot down.
  breathing: Breathe slowly, and let the leg lengthen as you breathe out.
  commonMistake: Lifting the head and shoulders. Let them rest.
  safetyNote: Bend your knee more if you feel tingling or a shooting pain down the leg.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 1, amount: 20}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: seated-hamstring-stretch
  harderId: null

- id: lying-knee-opener
  title: Knee opener in bed
  introduction: An easy release for hips that feel stiff from resting.
  category: stretching
  symptoms: [fatigue, joint_pain, sleep_disorders]
  level: 1
  minutes: 3
  position: lying
  focus: hips, inner thighs
  equipment: []
  traits: []
  steps:
    - Lie on your back with your knees bent and your feet flat.
    - Let one knee ease out to the side.
    - Keep the other knee and both hips still.
    - Bring the knee back up.
  breathing: Breathe out as the knee opens, and in as it returns.
  commonMistake: Rolling the whole body after the knee. Open it less far.
  safetyNote: Stay in an easy range, and stop if your groin or hip hurts.
  doseUnit: repetitions
  secondsPerRepetition: 6
  isPerSide: true
  doses: [{sets: 2, amount: 5}, {sets: 2, amount: 8}, {sets: 2, amount: 10}]
  easierId: null
  harderId: seated-figure-four

- id: seated-figure-four
  title: Seated hip stretch
  introduction: Reaches the deep muscles of your buttock.
  category: stretching
  symptoms: [joint_pain]
  level: 2
  minutes: 2
  position: seated
  focus: hips, buttocks
  equipment: [chair]
  traits: [spinal_flexion, leg_load, core_load]
  steps:
    - Sit tall and rest one ankle on the opposite thigh.
    - Rest your hands on your shin and let the knee sink.
    - Tip a little forwards with a straight back, and stay.
    - Sit up and put your foot down.
  breathing: Breathe slowly, down into your tummy.
  commonMistake: Pushing the knee down. Let it find its own height.
  safetyNote: Leave this out if you have a hip replacement or have broken a hip.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 1, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: lying-knee-opener
  harderId: side-lunge-stretch

- id: side-lunge-stretch
  title: Inner thigh stretch
  introduction: Opens your hips in a wide, strong stance.
  category: stretching
  symptoms: [joint_pain]
  level: 3
  minutes: 3
  position: standing
  focus: inner thighs, hips
  equipment: []
  traits: [leg_load, unsupported_balance, core_load]
  steps:
    - Stand with your feet wide apart and your hands on your hips.
    - Bend one knee and shift your hips back and to that side.
    - Keep the other leg straight, with its foot flat, and stay.
    - Press back to the middle.
  breathing: Breathe out as you shift across, then breathe evenly.
  commonMistake: The bent knee rolling inwards. Keep it above your foot.
  safetyNote: Use a floor that grips, and narrow your stance if the inside of your knee pulls.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 1, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: seated-figure-four
  harderId: null

- id: standing-hip-stretch
  title: Front-of-hip stretch
  introduction: Helps you stand upright after long spells in a chair.
  category: stretching
  symptoms: [joint_pain]
  level: 1
  minutes: 2
  position: standing
  focus: fronts of hips
  equipment: [chair]
  traits: [leg_load, spinal_extension]
  steps:
    - Stand beside a chair with one hand on its back.
    - Step one foot back and let that heel lift.
    - Tuck your bottom under, bend your front knee a little, and stay.
    - Step your feet together.
  breathing: Breathe slowly and grow taller with each breath in.
  commonMistake: Arching the lower back. Keep your bottom tucked under.
  safetyNote: If you have a tummy scar, wait until it has healed and stop before it pulls.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 2, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: null
  harderId: standing-thigh-stretch

- id: standing-thigh-stretch
  title: Front-of-thigh stretch
  introduction: A strong stretch after squats, stairs or cycling.
  category: stretching
  symptoms: [joint_pain]
  level: 3
  minutes: 3
  position: standing
  focus: thighs, hips
  equipment: [chair]
  traits: [leg_load, arm_load, chest_stretch, unsupported_balance]
  steps:
    - Stand with one hand on the back of a chair.
    - Bend the opposite knee and take that ankle in your free hand.
    - Bring your knees side by side, stand tall and stay.
    - Let go gently and lower your foot.
  breathing: Keep your breath slow and regular.
  commonMistake: The knee swinging outwards. Point it at the floor.
  safetyNote: Do not force your heel towards you. Leave this out if reaching back strains your shoulder.
  doseUnit: seconds
  secondsPerRepetition: null
  isPerSide: true
  doses: [{sets: 1, amount: 15}, {sets: 2, amount: 20}, {sets: 2, amount: 30}]
  easierId: standing-hip-stretch
  harderId: null

- id: seated-side-bend
  title: Seated side bend
  introduction: Makes room along your sides, with your arms kept low.
  category: stretching
  symptoms: [fatigue, constipation]
  level: 1
  minutes: 2
  position: seated
  focus: waist, ribs
  equipment: [chair]
  traits: [spinal_flexion]
  steps:
    - Sit tall with your feet flat and your arms hanging.
    - Slide one hand a little way towards the floor.
    - Come back upright.
    - Bend to the other side. Left and right count as one.
  breathing: Breathe out as you bend, and in as you come up.
  commonMistake: Tipping forwards. Move as if between two panes of glass.
  safetyNote: Keep both buttocks on the seat, and stop if a rib or your spine hurts. After a flap reconstruction, ask your surgeon first.
  doseUnit: repetitions
  secondsPerRepetition: 10
  isPerSide: false
  doses: [{sets: 2, amount: 4}, {sets: 2, amount: 6}, {sets: 3, amount: 6}]
  easierId: null
  harderId: overhead-reach

- id: overhead-reach
  title: Overhead side reach
  introduction: One long stretch from your hip to your fingertips.
  category: stretching
  symptoms: [stiff_shoulder]
  level: 2
  minutes: 4
  position: standing
  focus: waist, ribs, armpits
  equipment: []
  traits: [arm_above_90, chest_stretch, spinal_flexion, unsupported_balance]
  steps:
    - Stand with your feet hip-width apart.
    - Lift one arm out to the side and overhead.
    - Reach up and a little over to the opposite side.
    - Come upright and lower your arm.
  breathing: Breathe in as your arm rises, and out as you lean.
  commonMistake: Collapsing sideways. Think of reaching up more than over.
  safetyNote: Your treated side may not go as far. Let it stop where the pull is mild.
  doseUnit: repetitions
  secondsPerRepetition: 8
  isPerSide: true
  doses: [{sets: 1, amount: 4}, {sets: 2, amount: 5}, {sets: 2, amount: 8}]
  easierId: seated-side-bend
  harderId: null

- id: seated-trunk-turn
  title: Seated gentle turn
  introduction: Keeps your back turning freely.
  category: stretching
  symptoms: [constipation, joint_pain]
  level: 1
  minutes: 2
  position: seated
  focus: back, waist
  equipment: [chair]
  traits: [twist]
  steps:
    - Sit tall with your hands resting on your thighs.
    - Turn your chest and head slowly to one side.
    - Come back to the middle.
    - Turn to the other side. Left and right count as one.
  breathing: Breathe out as you turn, and in as you come back.
  commonMistake: The knees following the turn. Keep them pointing forwards.
  safetyNote: Never pull yourself round with your arms. With fragile bones, keep the turn small. After a flap reconstruction, ask your surgeon first.
  doseUnit: repetitions
  secondsPerRepetition: 10
  isPerSide: false
  doses: [{sets: 2, amount: 4}, {sets: 2, amount: 6}, {sets: 3, amount: 6}]
  easierId: knee-rock
  harderId: open-book
