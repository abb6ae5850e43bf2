- id: finding-your-ground
  courseNo: 1
  title: Finding your ground
  introduction: Learn to bring your attention back to the present, in ways that feel safe in your body. You need no experience, only a few minutes.

- id: weathering-hard-days
  courseNo: 2
  title: Weathering hard days
  introduction: Meet worry, strong feelings and uncertainty a little at a time, and practise being on your own side.

- id: living-your-days
  courseNo: 3
  title: Living your days
  introduction: Turn towards what nourishes you, your changed body, the people around you and what you want from here.
