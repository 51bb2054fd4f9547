import type en from '../en/assign';

export default {
  title: 'Giao tua',
  service: 'Dịch vụ',
  chooseService: 'Hãy chọn dịch vụ.',
  technician: 'Thợ',
  source: 'Loại khách',
  notCounted: 'Lượt này không tính tua.',
  customer: 'Khách (không bắt buộc)',
  customerPlaceholder: 'Tên hoặc số ghế',
  note: 'Ghi chú (không bắt buộc)',
  notePlaceholder: 'Dáng móng, màu, điều cần biết',
  doesNotDo: 'Không làm {{service}}',
  passedOver_one: '{{names}} không làm {{service}} và vẫn giữ vị trí.',
  passedOver_other: '{{names}} không làm {{service}} và vẫn giữ vị trí.',
  noLongerAvailable: '{{name}} không còn rảnh nữa.',
  nobodyFree: 'Hiện chưa ai rảnh. Hãy thêm khách vào danh sách chờ.',
  submit: 'Giao cho {{name}}',
  addToWaitlist: 'Thêm vào danh sách chờ',
  waitFor: 'Cho khách chờ {{name}}',
  assigned: 'Đã giao cho {{name}}',
  waitlisted: 'Đã thêm vào danh sách chờ',
  noServices: {
    title: 'Chưa có dịch vụ',
    message: 'Hãy thêm các dịch vụ của tiệm rồi giao tua đầu tiên.',
    action: 'Thêm dịch vụ',
  },
} satisfies typeof en;
