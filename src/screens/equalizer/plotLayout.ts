import { SLIDER_SIZES } from '../../components/slider/SliderTrack';

/** The distance from the plot's top and bottom edges to the ends of the sliders' tracks. */
export const TRACK_INSET = SLIDER_SIZES.vertical.thumb / 2;
