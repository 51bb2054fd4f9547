export default {
  chooseDate: 'Choose a day',
  chooseTime: 'Choose a time',
};
