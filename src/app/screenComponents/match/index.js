export {PointsNote} from './PointsNote';
