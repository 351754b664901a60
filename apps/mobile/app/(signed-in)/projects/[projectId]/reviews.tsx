export { ReviewsScreen as default } from "../../../../src/screens/reviews/ReviewsScreen";
