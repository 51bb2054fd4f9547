import type en from '../en/today';

export default {
  chooseDate: 'Chọn ngày',
  yesterday: 'Hôm qua',
  daysAgo: '{{days}} ngày trước',
  day: 'Ngày',
  worked: 'Đã làm',
  breaks: 'Giờ nghỉ',
  turns: 'Tua',
  stillClockedIn: 'Đang trong ca',
  byService: 'Theo dịch vụ',
  serviceTotal: '{{serviceName}} × {{turnCount}}',
  noTurns: 'Ngày này chưa có tua nào',
  shiftsAndBreaks: 'Ca và giờ nghỉ',
  thisWeek: 'Tuần này',
  weekTotal: 'Tổng cả tuần',
  dateRange: '{{from}} – {{to}}',
  attention: {
    open_from_earlier_date:
      'Ca này vẫn đang mở. Nếu bạn quên ra ca, quản lý có thể sửa lại.',
    longer_than_16_hours:
      'Ca này dài hơn 16 giờ. Nếu không đúng, quản lý có thể sửa lại.',
  },
  empty: {
    title: 'Ngày này không có ca nào',
    currentDay: 'Hãy vào ca, giờ làm và tua của bạn sẽ hiện ở đây.',
    earlierDay: 'Nếu bạn có đi làm, quản lý có thể thêm ca.',
    openShift: 'Ca đang mở của bạn được tính vào ngày bắt đầu, {{day}}.',
    showDay: 'Xem {{day}}',
  },
  correction: {
    correctedBy: '{{name}} đã sửa ca',
    addedBy: '{{name}} đã thêm ca',
    reason: '“{{reason}}”',
    change: '{{label}}: trước là {{before}}, nay là {{after}}',
    clockIn: 'Vào ca',
    clockOut: 'Ra ca',
    break: 'Giờ nghỉ',
    worked: 'Đã làm',
    none: 'Không có',
  },
} satisfies typeof en;
