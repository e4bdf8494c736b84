/** An everyday singular noun for each of COCO's 80 classes, in the detector's output order. */
// prettier-ignore
export const OBJECT_NOUNS: readonly string[] = [
  'person', 'bicycle', 'car', 'motorcycle', 'airplane', 'bus', 'train', 'truck', 'boat',
  'traffic light', 'fire hydrant', 'stop sign', 'parking meter', 'bench', 'bird', 'cat', 'dog',
  'horse', 'sheep', 'cow', 'elephant', 'bear', 'zebra', 'giraffe', 'backpack', 'umbrella',
  'handbag', 'necktie', 'suitcase', 'frisbee', 'ski', 'snowboard', 'ball', 'kite', 'baseball bat',
  'baseball glove', 'skateboard', 'surfboard', 'tennis racket', 'bottle', 'wine glass', 'cup',
  'fork', 'knife', 'spoon', 'bowl', 'banana', 'apple', 'sandwich', 'orange', 'broccoli', 'carrot',
  'hot dog', 'pizza', 'doughnut', 'cake', 'chair', 'sofa', 'houseplant', 'bed', 'table', 'toilet',
  'television', 'laptop', 'computer mouse', 'remote control', 'keyboard', 'phone', 'microwave',
  'oven', 'toaster', 'sink', 'fridge', 'book', 'clock', 'vase', 'pair of scissors', 'teddy bear',
  'hair dryer', 'toothbrush',
];
